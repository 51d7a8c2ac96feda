import { sum } from 'd3-array';

export const TEXT_STYLES = {
  title: { fontSize: 22, lineHeight: 27 },
  figure: { fontSize: 24, lineHeight: 31 },
  heading: { fontSize: 11.5, lineHeight: 20 },
  body: { fontSize: 9, lineHeight: 13 },
  small: { fontSize: 8, lineHeight: 11 },
};

export type TextStyle = keyof typeof TEXT_STYLES;

/** Widths in ems, rounded up from those of San Francisco, Roboto and Arial. */
const NARROW_WIDTH = 0.32;
const REGULAR_WIDTH = 0.6;
const CAPITAL_WIDTH = 0.76;
const WIDE_WIDTH = 1.05;

function estimateCharacterWidth(character: string): number {
  if (" .,:'’fijlt".includes(character)) return NARROW_WIDTH;
  if (character > '\u024F' || 'mwMW@%'.includes(character)) return WIDE_WIDTH;
  return character >= 'A' && character <= 'Z' ? CAPITAL_WIDTH : REGULAR_WIDTH;
}

export function estimateTextWidth(text: string, style: TextStyle): number {
  return sum(text, estimateCharacterWidth) * TEXT_STYLES[style].fontSize;
}

/** An upper bound on the height of `text`, wrapped at spaces and within any word longer than `width`. */
export function estimateTextHeight(text: string, style: TextStyle, width: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(`${word} `, style);
    if (lineWidth > 0 && lineWidth + wordWidth > width) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineCount += Math.floor(wordWidth / width);
    lineWidth += wordWidth % width;
  }
  return lineCount * TEXT_STYLES[style].lineHeight;
}
