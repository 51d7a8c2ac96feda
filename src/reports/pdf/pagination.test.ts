import { sum } from 'd3-array';
import fc from 'fast-check';

import { paginateSections, SECTION_GAP } from './pagination';

const PAGE_HEIGHT = 100;

const createBlock = (html, height) => ({ content: { html }, height });

function createSection(name, bodyHeights) {
  return {
    header: [createBlock(name, 10)],
    continuedHeader: [createBlock(`${name} continued`, 10)],
    body: bodyHeights.map((height, index) => createBlock(`${name}:${index}`, height)),
  };
}

const listPages = (...sections) =>
  paginateSections(sections, PAGE_HEIGHT).map((parts) => parts.flat().map(({ content }) => content.html));

const sectionsArbitrary = fc
  .array(fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 20 }), { minLength: 1 })
  .map((heightLists) => heightLists.map((heights, index) => createSection(`s${index}`, heights)));

describe('paginateSections', () => {
  it('puts sections on one page while they fit', () => {
    expect(listPages(createSection('a', [30]), createSection('b', [30]))).toEqual([['a', 'a:0', 'b', 'b:0']]);
  });

  it('moves a section to the next page rather than split it', () => {
    expect(listPages(createSection('a', [30]), createSection('b', [30, 30]))).toEqual([
      ['a', 'a:0'],
      ['b', 'b:0', 'b:1'],
    ]);
  });

  it('continues a section that is longer than a page under its continued header', () => {
    expect(listPages(createSection('a', [30, 30, 30, 30]))).toEqual([
      ['a', 'a:0', 'a:1', 'a:2'],
      ['a continued', 'a:3'],
    ]);
  });

  it('never overfills a page', () => {
    fc.assert(
      fc.property(sectionsArbitrary, (sections) => {
        for (const parts of paginateSections(sections, PAGE_HEIGHT)) {
          const height = sum(parts.flat(), (block) => block.height) + (parts.length - 1) * SECTION_GAP;
          expect(height).toBeLessThanOrEqual(PAGE_HEIGHT);
        }
      }),
      { seed: 1 },
    );
  });

  it('keeps every block, in order', () => {
    fc.assert(
      fc.property(sectionsArbitrary, (sections) => {
        const bodyNames = listPages(...sections)
          .flat()
          .filter((name) => name.includes(':'));
        expect(bodyNames).toEqual(sections.flatMap(({ body }) => body.map(({ content }) => content.html)));
      }),
      { seed: 1 },
    );
  });
});
