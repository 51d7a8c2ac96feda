import type { RegionGuide } from '../types';

export const canadaGuide: RegionGuide = {
  introduction:
    'Half of a gain is taxed, and fixed-rate mortgages compound twice a year. The bands here are federal, for the calendar year, and provincial tax comes on top.',
  sections: [
    {
      heading: 'Your combined rate',
      paragraphs: [
        'Provincial tax is large: the top federal rate is 33%, and Ontario’s top combined rate is 53.53%. A federal band alone understates the tax on investments. To include your province, type your combined marginal rate.',
      ],
    },
    {
      heading: 'Gains and dividends',
      paragraphs: [
        'Half of a gain is taxed at your marginal rate. Eligible Canadian dividends are grossed up by 38%, then earn a federal credit of about 15% of that amount, as of 2026. Sparepath taxes income at your full rate unless you enter a credit yourself.',
        'Registered accounts include the TFSA, RRSP, FHSA and RESP. The TFSA limit for 2026 was $7,000. Choose TFSA as the account to model investments with no tax.',
      ],
    },
    {
      heading: 'Mortgages',
      paragraphs: [
        'Fixed rates compound twice a year, and variable rates usually monthly. Set the loan’s compounding to match, or the repayment will be slightly off. Interest on your own home is not deductible.',
        'Closed mortgages typically allow extra payments of 10% to 20% of the original amount each year, with a penalty beyond. Because it is a share of the original loan, enter that limit as an amount.',
      ],
    },
  ],
  educationSite: {
    name: 'Financial Consumer Agency of Canada',
    url: 'https://www.canada.ca/en/financial-consumer-agency/services/mortgages/pay-mortgage-faster.html',
  },
};
