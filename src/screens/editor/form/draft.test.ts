import { formatter } from '../../../../test/fixtures/formatter';
import { familyHome } from '../../../../test/fixtures/scenarios';
import { createFormValues } from './createFormValues';
import { createDraft, readDraftValues } from './draft';

const values = { ...createFormValues(familyHome, formatter), balance: 'half typed' };

it('reads back a serialized draft, invalid text included', () => {
  const draft = JSON.parse(JSON.stringify(createDraft('id', values, '.')));

  expect(readDraftValues(draft, '.')).toEqual(values);
});

it('ignores a draft of another structure', () => {
  expect(readDraftValues(createDraft('id', { ...values, lumpSums: [null] }, '.'), '.')).toBeNull();
});

it('ignores a draft typed with another decimal separator', () => {
  expect(readDraftValues(createDraft('id', values, '.'), ',')).toBeNull();
});
