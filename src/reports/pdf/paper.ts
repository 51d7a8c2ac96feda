import type { Region } from '../../config/regions';

/** Every length in the report is in points, 72 to the inch. */
export type Paper = { widthPoints: number; heightPoints: number };

const A4: Paper = { widthPoints: 595, heightPoints: 842 };
const LETTER: Paper = { widthPoints: 612, heightPoints: 792 };

export const PAGE_MARGINS = { side: 42, top: 74, bottom: 70 };

export function getPaper(region: Region): Paper {
  return region === 'US' || region === 'CA' ? LETTER : A4;
}

/** The area between the margins, which hold the running header and footer. */
export function getBodySize({ widthPoints, heightPoints }: Paper) {
  return {
    width: widthPoints - 2 * PAGE_MARGINS.side,
    height: heightPoints - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
}
