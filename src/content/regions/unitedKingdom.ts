import type { RegionGuide } from '../types';

export const unitedKingdomGuide: RegionGuide = {
  introduction:
    'Dividends and gains have their own tax rates, and many mortgages limit overpayments. The tax year runs from 6 April to 5 April.',
  sections: [
    {
      heading: 'Income tax',
      paragraphs: [
        'The personal allowance is £12,570. It is withdrawn by £1 for every £2 of income above £100,000, which makes the effective rate 60% up to £125,140 outside Scotland. Scotland has its own bands; for those, Sparepath assumes the same dividend and gains rates as the rest of the UK.',
      ],
    },
    {
      heading: 'Gains and dividends',
      paragraphs: [
        'After a £3,000 yearly exemption, gains are taxed at 18% within the basic band and 24% above it. The first £500 of dividends is tax-free, and the rest is taxed at 10.75%, 35.75% or 39.35%, by band.',
        'You can put £20,000 a year into an ISA. Choose ISA as the account to model investments with no tax.',
      ],
    },
    {
      heading: 'Mortgages',
      paragraphs: [
        'Lenders usually allow overpayments of 10% of the balance a year, then charge about 1% to 5%. Standard variable rates often have no limit. You can enter both the limit and the end of a fixed rate.',
        'Offset mortgages exist but are less common, and often have a higher rate. Landlords get a tax reduction for interest, not a deduction, which the deductible interest switch does not model.',
      ],
    },
  ],
  educationSite: { name: 'MoneyHelper', url: 'https://www.moneyhelper.org.uk/en' },
};
