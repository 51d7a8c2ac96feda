export const aboutText = {
  title: 'About and data credits',
  tagline: 'Pay down debt, or invest?',
  version: (version: string) => `Version ${version}`,
  credits: [
    {
      title: 'Inflation',
      body: 'World Bank, World Development Indicators (FP.CPI.TOTL.ZG), based on IMF data. CC BY 4.0. Selected and rounded.',
      links: [
        { label: 'data.worldbank.org', url: 'https://data.worldbank.org/indicator/FP.CPI.TOTL.ZG' },
        { label: 'CC BY 4.0 licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
      ],
    },
    {
      title: 'US share market history',
      body: 'Robert J. Shiller (shillerdata.com), via DataHub. Monthly prices, dividends and consumer prices since 1871.',
      links: [{ label: 'shillerdata.com', url: 'https://shillerdata.com/' }],
    },
    {
      title: 'Type and icons',
      body: 'K2D by Cadson Demak, under the SIL Open Font License. Ionicons by Ionic, under the MIT License.',
      links: [],
    },
  ],
  linkFailed: 'Couldn’t open that page.',
  disclaimer: {
    title: 'Disclaimer',
    fullTitle: 'In full',
    acceptedOn: (date: string) => `You accepted this on ${date}.`,
  },
};
