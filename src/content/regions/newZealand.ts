import type { RegionGuide } from '../types';

export const newZealandGuide: RegionGuide = {
  introduction:
    'There is no general tax on capital gains, but foreign shares have rules of their own. The tax year runs from 1 April to 31 March.',
  sections: [
    {
      heading: 'Gains',
      paragraphs: [
        'A gain is taxed as income if you bought the shares mainly to sell them, or if you are a dealer. Otherwise it is generally not taxed. Sparepath lets you choose between “Gains taxed in full” and “Gains not taxed”, and the choice can change a result a great deal.',
      ],
    },
    {
      heading: 'Dividends and foreign shares',
      paragraphs: [
        'A dividend can carry an imputation credit of up to 28 for every 72 of cash. It is added to your income and set against your tax, and any excess is not refunded. Enter your imputed share and Sparepath works out the credit.',
        'Foreign shares that cost more than $50,000 in total are usually taxed each year on a deemed return of 5% of their opening value. Many listed Australian shares are exempt. A bill to raise that threshold was pending in November 2026.',
      ],
    },
    {
      heading: 'Home loans',
      paragraphs: [
        'Both offset and revolving credit loans are available. Extra payments are generally free on a floating rate, while a fixed rate may charge a break fee.',
      ],
    },
    {
      heading: 'KiwiSaver',
      paragraphs: [
        'Choosing KiwiSaver in Sparepath models an account with no tax at all, so it leaves out any tax that your fund pays.',
      ],
    },
  ],
  educationSite: { name: 'Sorted', url: 'https://sorted.org.nz/' },
};
