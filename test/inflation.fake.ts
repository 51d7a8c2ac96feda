const SLOW_RESPONSE_MS = 9000;

/** Modes: 'succeed', 'fail', and 'slow', which answers after 9 s. */
export function createFakeInflationSource() {
  let mode = 'succeed';
  return {
    setMode(nextMode) {
      mode = nextMode;
    },
    async fetchLatestFigure() {
      if (mode === 'fail') throw new Error('Injected inflation source failure');
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      return { country: 'AU', year: 2023, value: 4.1 };
    },
  };
}
