import { fireEvent, screen } from '@testing-library/react-native';

import { launchEditor } from '../editorActions';
import { createContent } from '../fixtures/scenarios';
import { flushTasks } from '../renderApp';

const mockRenderedTexts = [];

// Every field, row and line draws its text with AppText, so its renders show which of them re-rendered.
jest.mock('../../src/components/common/AppText', () => {
  const actualModule = jest.requireActual('../../src/components/common/AppText');
  return {
    ...actualModule,
    AppText(props) {
      mockRenderedTexts.push(props.children);
      return actualModule.AppText(props);
    },
  };
});

async function listTextsRenderedByKeystroke(label, text) {
  mockRenderedTexts.length = 0;
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushTasks();
  return [...mockRenderedTexts].sort();
}

describe.each([2, 600])('with %i lump sums, a keystroke', (lumpSumCount) => {
  const lumpSums = Array.from({ length: lumpSumCount }, () => ({
    date: '2030-03-15',
    amount: 0,
    target: 'strategy',
  }));

  beforeEach(async () => {
    await launchEditor(createContent({ lumpSums }));
    // The first change also arms the prompt for unsaved changes.
    await listTextsRenderedByKeystroke('Grows by', '2.0');
  });

  it('re-renders only its own field and the footer', async () => {
    // The footer renders twice: with the old figure at once, and with the new one deferred.
    expect(await listTextsRenderedByKeystroke('Monthly amount', '1300')).toEqual([
      '$',
      'Invest first, hypothetical',
      'Invest first, hypothetical',
      'Monthly amount',
      'On top of your repayment',
    ]);
  });

  it('also re-renders a line derived from its field', async () => {
    expect(await listTextsRenderedByKeystroke('Balance', '500000')).toEqual([
      '$',
      '$3,191 a month',
      'Balance',
      'Invest first, hypothetical',
      'Invest first, hypothetical',
      'Minimum repayment',
    ]);
  });
});
