import type { RegionGuide } from '../types';

export const australiaGuide: RegionGuide = {
  introduction:
    'Offset accounts are widely offered, dividends can carry tax credits, and the tax on gains changes on 1 July 2027. The tax year runs from 1 July to 30 June.',
  sections: [
    {
      heading: 'Gains',
      paragraphs: [
        'Until 30 June 2027, half the gain on an asset held for 12 months is taxed at your marginal rate. From 1 July 2027, the purchase cost is raised by inflation instead, and the remaining gain is taxed at no less than 30%. For assets already held, growth up to that date keeps the discount.',
        'Sparepath lets you choose either rule, and applies it to the whole period.',
      ],
    },
    {
      heading: 'Dividends',
      paragraphs: [
        'A franked dividend carries a credit for company tax: 30 for every 70 of cash, when fully franked at the 30% company rate. The credit is added to your income, then set against your tax, and any excess is refunded. Enter your franked share and Sparepath works out the credit.',
      ],
    },
    {
      heading: 'Home loans',
      paragraphs: [
        'Interest is calculated daily and charged monthly. On a private home it is not deductible. An offset is usually full on a variable loan, and partial or capped on a fixed one. Fixed loans limit extra payments, with break costs beyond the limit.',
      ],
    },
    {
      heading: 'Super',
      paragraphs: [
        'Concessional contributions are capped at $32,500 a year. Choosing Super in Sparepath models an account with no tax at all, so it leaves out any tax that your fund pays.',
      ],
    },
  ],
  educationSite: { name: 'Moneysmart', url: 'https://moneysmart.gov.au/' },
};
