import type { Region } from '../../config/regions';

export const regionNames: Record<Region, string> = {
  AU: 'Australia',
  UK: 'United Kingdom',
  US: 'United States',
  NZ: 'New Zealand',
  CA: 'Canada',
  HK: 'Hong Kong',
  SG: 'Singapore',
  NONE: 'Generic (no tax)',
};

type GainsRuleText = {
  question: string;
  defaultRule: { title: string; detail: string };
  currentLaw: { title: string; detail: string };
};

/** Present for each region with a `currentLawGainsMode`. */
export const gainsRuleText: Partial<Record<Region, GainsRuleText>> = {
  AU: {
    question: 'Australia’s tax on gains changes on 1 July 2027. Choose the rule to model.',
    defaultRule: {
      title: '50% discount',
      detail: 'Half the gain is taxed. The law for gains up to 30 June 2027.',
    },
    currentLaw: {
      title: 'Gains above inflation',
      detail: 'Taxed at your rate, and at least 30%. The law from 1 July 2027.',
    },
  },
  NZ: {
    question: 'New Zealand usually doesn’t tax long-term share gains. Choose the rule to model.',
    defaultRule: {
      title: 'Gains taxed in full',
      detail: 'Applies if you buy shares mainly to sell them.',
    },
    currentLaw: {
      title: 'Gains not taxed',
      detail: 'The usual rule for shares held long term.',
    },
  },
};
