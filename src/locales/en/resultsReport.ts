import type { Region } from '../../config/regions';

/** The wording of results that the screens and the exports share. */
export const headlineText = {
  differenceCaption: (horizon: string, moneyBasis: string) => `Difference after ${horizon}, ${moneyBasis}`,
  netWorthCaption: (horizon: string, moneyBasis: string) => `Net worth after ${horizon}, ${moneyBasis}`,
  tieFigure: 'A tie',
  higher: (returnRate: string) =>
    `has the higher modelled net worth at a steady ${returnRate} return. Real returns vary.`,
  higherThan: (lowerName: string, returnRate: string) =>
    `has a higher modelled net worth than ${lowerName} at a steady ${returnRate} return. Real returns vary.`,
  single: (returnRate: string) =>
    `ends here at a steady ${returnRate} return, excluding your home. Real returns vary.`,
  tie: (returnRate: string) =>
    `The strategies end with the same modelled net worth at a steady ${returnRate} return. Real returns vary.`,
  outerTie: (returnRate: string) =>
    `The first and last strategies end level at a steady ${returnRate} return. Real returns vary.`,
  higherHybrid: (name: string, margin: string) => `${name} ends ${margin} above both.`,
  noDebt: 'There is no debt to pay down, so every strategy invests the same money.',
  noSpareCash: 'There is no spare cash to split, so every strategy does the same thing.',
};

export const strategyRowText = {
  strategy: 'Strategy',
  debtFree: 'Debt-free',
  totalInterest: 'Total interest',
  portfolio: 'Portfolio',
  netWorth: 'Net worth',
  difference: 'Difference from highest',
  noDebt: 'No debt',
  afterHorizon: (endMonth: string) => `After ${endMonth}`,
  highest: 'Highest modelled',
  tied: 'Tied',
  belowHighest: (difference: string) => `${difference} vs highest`,
};

export const breakEvenText = {
  title: 'Break-even return',
  noneFigure: 'None',
  found: 'Before tax and fees. Below it, paying debt first ends higher in this model.',
  tie: 'Paying debt first and investing first end level at every return, so there is nothing to break even.',
  debtFirstAlwaysHigher: (minReturn: string, maxReturn: string) =>
    `Investing first doesn’t end higher at any return from ${minReturn} to ${maxReturn} in this model.`,
  investFirstAlwaysHigher: (minReturn: string, maxReturn: string) =>
    `Paying debt first doesn’t end higher at any return from ${minReturn} to ${maxReturn} in this model.`,
  inverted:
    'With these inputs, a higher return doesn’t always favour investing first, so no single return divides the two.',
};

/** Names the current law on gains, for each region with a `currentLawGainsMode`. */
export const currentLawLabels: Partial<Record<Region, string>> = {
  AU: 'Under the July 2027 tax rule',
  NZ: 'With gains untaxed, as is usual',
};

/** Says which gains rule a figure uses, where the default rule differs from current law. */
export const defaultGainsRuleNotes: Partial<Record<Region, string>> = {
  AU: 'Uses the gains discount that ends in July 2027.',
  NZ: 'Taxes share gains, which NZ usually doesn’t.',
};

export const chartText = {
  modes: { balances: 'Balances', netWorth: 'Net worth', difference: 'Difference' },
  balancesCaption: 'Solid: portfolio. Dashed: debt.',
  netWorthCaption: 'Portfolio minus debt, excluding your home.',
  differenceCaption: (baselineName: string) => `Net worth above or below ${baselineName}.`,
  rateChangeCaption: 'Dotted: loan rate changes.',
  portfolio: 'Portfolio',
  debt: 'Debt',
};
