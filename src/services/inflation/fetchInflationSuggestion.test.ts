import { createFakeInflationSource } from '../../../test/inflation.fake';
import { fetchInflationSuggestion } from './fetchInflationSuggestion';

function fetchFromSource(inflationSource) {
  const promise = fetchInflationSuggestion({ inflationSource, isOnline: async () => true }, 'AU');
  void jest.runAllTimersAsync();
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to a response that takes just under 8 seconds', async () => {
  const figure = { country: 'AU', year: 2023, value: 4.1 };
  const fetchLatestFigure = () => new Promise((resolve) => setTimeout(resolve, 7999, figure));

  await expect(fetchFromSource({ fetchLatestFigure })).resolves.toEqual(figure);
});

it('rejects a response that takes over 8 seconds', async () => {
  const inflationSource = createFakeInflationSource();
  inflationSource.setMode('slow');

  await expect(fetchFromSource(inflationSource)).rejects.toThrow('exceeded 8000 ms');
});
