export const disclaimerText = {
  points: {
    education: {
      title: 'For learning, not advice',
      body: 'No financial, investment, tax, lending or credit advice.',
    },
    hypothetical: { title: 'Results are hypothetical', body: 'They depend on what you enter.' },
    privacy: { title: 'Stays on your phone', body: 'No account, and no tracking.' },
  },
  full: 'Sparepath is an educational calculator. It gives no financial, investment, tax, lending or credit advice. Results are hypothetical and depend on what you enter. Tax rules are simplified, and real returns vary. A qualified professional can take your own circumstances into account.',
};
