import type { RegionGuide } from '../types';

export const singaporeGuide: RegionGuide = {
  introduction:
    'Gains and local dividends are generally not taxed, so the comparison rests on your loan rate, returns and fees. The year of assessment 2027 covers income earned in 2026.',
  sections: [
    {
      heading: 'Gains and dividends',
      paragraphs: [
        'Gains are not taxed, unless your activity amounts to trading. Dividends paid by a Singapore company are generally exempt. Sparepath starts with both untaxed, so your band matters only if you change that or deduct loan interest.',
      ],
    },
    {
      heading: 'Home loans',
      paragraphs: [
        'Interest is mostly charged on the monthly balance. It is not deductible on your own home, but is against rent. Some banks offer interest-offset loans.',
        'HDB loans have no penalty for paying early. Bank loans charge about 0.5% to 1.5% during a lock-in of two to five years.',
      ],
    },
    {
      heading: 'CPF and SRS',
      paragraphs: [
        'The Supplementary Retirement Scheme takes up to S$15,300 a year from citizens and permanent residents, and S$35,700 from foreigners. Sparepath models neither tax relief on contributions nor CPF’s own interest rates and rules.',
      ],
    },
  ],
  educationSite: { name: 'MoneySense', url: 'https://www.moneysense.gov.sg/' },
};
