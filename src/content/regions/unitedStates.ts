import type { RegionGuide } from '../types';

export const unitedStatesGuide: RegionGuide = {
  introduction:
    'Long-term gains and qualified dividends have their own tax rates, and mortgage interest is deductible only if you itemise. These are federal rules, for the calendar year.',
  sections: [
    {
      heading: 'Gains and dividends',
      paragraphs: [
        'Long-term gains and qualified dividends are taxed at 0%, 15% or 20%, depending on taxable income. Sparepath treats all your gains and investment income this way. A further 3.8% applies above an income of $200,000, or $250,000 filing jointly.',
      ],
    },
    {
      heading: 'Mortgage interest',
      paragraphs: [
        'If you itemise, you can deduct the interest on up to $750,000 of home purchase debt, or $1,000,000 for loans taken out up to 15 December 2017. The alternative is the standard deduction: $16,600 single, or $33,200 filing jointly.',
        'The deductible interest switch counts all your interest. That overstates the saving if itemising only just exceeds the standard deduction.',
      ],
    },
    {
      heading: 'Paying early',
      paragraphs: [
        'Mortgages compound monthly. Only some carry a prepayment penalty, normally for paying off the whole loan in its first years and not for small extra payments.',
      ],
    },
    {
      heading: 'Retirement accounts',
      paragraphs: [
        'These include the 401(k), with a yearly limit of $25,500, and traditional and Roth IRAs. Choosing a Roth account in Sparepath models investments with no tax, and no deduction for the money going in.',
      ],
    },
  ],
  educationSite: { name: 'Consumer Financial Protection Bureau', url: 'https://www.consumerfinance.gov/' },
};
