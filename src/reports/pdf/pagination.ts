import { sum } from 'd3-array';

import type { Markup } from './markup';

/** Content that is never split. `height` is an upper bound, because text cannot be measured here. */
export type Block = { content: Markup; height: number };

export type Section = {
  header: Block[];
  /** Replaces `header` on each later page. */
  continuedHeader: Block[];
  body: Block[];
};

export const SECTION_GAP = 16;
const MIN_FIRST_PART_BLOCK_COUNT = 3;

const measureBlocks = (blocks: Block[]) => sum(blocks, (block) => block.height);

/**
 * Lays sections out as pages, each a list of section parts. A section that fits one page is kept whole.
 * A longer one starts where there is room, and continues under its `continuedHeader`.
 */
export function paginateSections(sections: Section[], pageHeight: number): Block[][][] {
  const pages: Block[][][] = [[]];
  let freeHeight = pageHeight;

  function startPart(header: Block[], requiredBodyHeight: number): Block[] {
    const part = [...header];
    const currentPage = pages[pages.length - 1];
    freeHeight -= measureBlocks(header) + (currentPage.length > 0 ? SECTION_GAP : 0);
    if (requiredBodyHeight <= freeHeight) {
      currentPage.push(part);
    } else {
      pages.push([part]);
      freeHeight = pageHeight - measureBlocks(header);
    }
    return part;
  }

  for (const { header, continuedHeader, body } of sections) {
    const fitsOnePage = measureBlocks([...header, ...body]) <= pageHeight;
    let part = startPart(
      header,
      measureBlocks(fitsOnePage ? body : body.slice(0, MIN_FIRST_PART_BLOCK_COUNT)),
    );
    for (const block of body) {
      if (block.height > freeHeight) part = startPart(continuedHeader, block.height);
      part.push(block);
      freeHeight -= block.height;
    }
  }
  return pages;
}
