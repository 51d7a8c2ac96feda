import fc from 'fast-check';

import { createSafeFileName } from './fileNames';

describe('createSafeFileName', () => {
  it.each(['Family home', '我的房贷 🏠', 'Дом', 'Café v1.2 (copy)'])('keeps the name %s intact', (name) => {
    expect(createSafeFileName(name, 'csv')).toBe(`${name}.csv`);
  });

  it.each([
    ['path separators and quotes', 'a/b, "c"', 'a b, c.csv'],
    ['a formula prefix', '=1+1', '1+1.csv'],
    ['a formula prefix behind a removed character', '/ @-sum', 'sum.csv'],
    ['a leading dot', '../.hidden', 'hidden.csv'],
    ['characters reserved in a URI', '50% #1? [x]', '50 1 x.csv'],
    ['a bidirectional override', 'report\u202Efdp', 'reportfdp.csv'],
    ['an unpaired surrogate', 'a\uD83Cb', 'ab.csv'],
  ])('removes %s', (_description, name, expectedName) => {
    expect(createSafeFileName(name, 'csv')).toBe(expectedName);
  });

  it.each(['', '   ', '...', '???', 'CON', '=nul'])(
    'uses the app name when nothing is left of "%s"',
    (name) => {
      expect(createSafeFileName(name, 'pdf')).toBe('Sparepath.pdf');
    },
  );

  it('keeps the extension of an over-long name within 255 bytes', () => {
    const fileName = createSafeFileName('房'.repeat(300), 'json');
    expect(fileName).toMatch(/^房+\.json$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('gives a name that survives a round trip through a file URI', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.oneof(fc.constantFrom(...'%#?/\\. '), fc.string({ unit: 'binary', maxLength: 1 })),
        }),
        (name) => {
          const fileName = createSafeFileName(name, 'csv');
          expect(decodeURIComponent(new URL(`file:///cache/${fileName}`).pathname)).toBe(
            `/cache/${fileName}`,
          );
        },
      ),
      { seed: 1 },
    );
  });
});
