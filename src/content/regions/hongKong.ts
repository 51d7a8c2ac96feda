import type { RegionGuide } from '../types';

export const hongKongGuide: RegionGuide = {
  introduction:
    'Gains and dividends are not taxed, and interest on your own home can be deducted. The tax year runs from 1 April to 31 March.',
  sections: [
    {
      heading: 'Salaries tax',
      paragraphs: [
        'The bands apply after allowances; the basic allowance is HK$145,000. Tax is capped at the standard rate on income before allowances: 15% up to HK$5,000,000, and 16% above. With investments untaxed, your rate matters in Sparepath only if you deduct loan interest.',
      ],
    },
    {
      heading: 'Home loan interest',
      paragraphs: [
        'Interest on your own Hong Kong home is deductible for 20 years, up to HK$100,000 a year, or HK$120,000 with a qualifying child. The deductible interest switch applies neither limit, so it overstates the saving on a large or long loan.',
      ],
    },
    {
      heading: 'Mortgages',
      paragraphs: [
        'A deposit-linked mortgage pays the loan rate on your savings, with the same effect as an offset, so enter those savings as your offset balance. A penalty period of two to three years for early repayment is typical.',
      ],
    },
    {
      heading: 'MPF',
      paragraphs: [
        'Tax-deductible voluntary contributions and qualifying deferred annuities share a cap of HK$60,000. Sparepath does not model that deduction.',
      ],
    },
  ],
  educationSite: { name: 'Investor and Financial Education Council', url: 'https://www.ifec.org.hk/' },
};
