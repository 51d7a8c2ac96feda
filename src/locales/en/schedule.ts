export const scheduleText = {
  title: 'Year by year',
  columns: {
    moneyIn: 'Money in',
    interest: 'Interest',
    repayment: 'Repayments',
    extraPayment: 'Extra payments',
    offsetChange: 'Into offset',
    releasedToCash: 'Kept as cash',
    invested: 'Invested',
    incomeTax: 'Tax on income',
    taxSaved: 'Tax saved',
    debt: 'Debt',
    portfolio: 'Portfolio',
    netWorth: 'Net worth',
  },
  total: 'Total',
  period: (firstMonth: string, lastMonth: string) => `${firstMonth} to ${lastMonth}`,
};
