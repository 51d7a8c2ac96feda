export const sensitivityText = {
  title: 'What if returns or tax differ?',
  axisLabel: 'Compare returns against',
  axes: { taxRate: 'Tax rate', loanRate: 'Loan rate' },
  columnTitles: { taxRate: 'Marginal tax rate', loanRate: 'Loan rate' },
  returnTitle: 'Return',
  gridTitle: 'Difference in net worth',
  gridCaption: (endMonth: string, currency: string, moneyBasis: string) =>
    `Invest first minus Pay debt first, at the end of ${endMonth}. ${currency}, ${moneyBasis}.`,
  tieCell: 'Tie',
  ownCell: 'Yours',
  legend: { investFirst: '+ Invest first higher', debtFirst: '− Pay debt first higher' },
  cellInputs: {
    taxRate: (returnRate: string, rate: string) => `${returnRate} return, ${rate} tax rate`,
    loanRate: (returnRate: string, rate: string) => `${returnRate} return, ${rate} loan rate`,
  },
  ownInputs: (cellInputs: string) => `${cellInputs} (yours)`,
  higher: (name: string, amount: string) => `${name} ends ${amount} higher`,
  tie: 'The two strategies tie',
  tapHint: 'Tap a cell for its full figure.',
  failed: 'Couldn’t work out the grid.',
  notes: {
    taxBands:
      'The columns are the tax bands around yours. Dividend credits and gains rates follow the band, unless you typed your own.',
    typedTaxRate: 'Dividend credits and gains rates follow the tax rate, unless you typed your own.',
    taxHasNoEffect: 'With your tax settings, these marginal rates all give the same result.',
    loanRate: 'The minimum repayment follows the loan rate. Your spare cash stays the same.',
    rateChanges: 'Later rate changes move by the same amount.',
    returns: 'Returns are steady, and before tax and fees.',
  },
};
