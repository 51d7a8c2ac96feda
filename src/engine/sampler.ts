const INDEX_BIT_COUNT = 12;
export const SAMPLE_TABLE_SIZE = 1 << INDEX_BIT_COUNT;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Outputs discarded after seeding, so that similar seeds give unrelated sequences. */
const WARM_UP_SAMPLE_COUNT = 32;

/** 32-bit FNV-1a. */
function hashString(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash;
}

/** Overwrites `samples`, which has an even length, with the next draws. */
export type TableSampler = (samples: Float64Array) => void;

/**
 * Draws uniformly from `table`, of length `SAMPLE_TABLE_SIZE`. The sequence depends only on `seed`, not on
 * how calls divide it.
 *
 * The generator is Chris Doty-Humphrey's sfc32, and each 32-bit output gives two indices. It is written
 * inline on local variables because Hermes has no JIT: a call per draw costs more than the draw.
 */
export function createTableSampler(table: Float64Array, seed: string): TableSampler {
  let state = { a: hashString(`a${seed}`), b: hashString(`b${seed}`), c: hashString(`c${seed}`), counter: 1 };

  function drawSamples(samples: Float64Array): void {
    const values = table;
    const highIndexShift = 32 - INDEX_BIT_COUNT;
    const lowIndexMask = SAMPLE_TABLE_SIZE - 1;
    let { a, b, c, counter } = state;
    for (let index = 0, count = samples.length; index < count; index += 2) {
      const output = (a + b + counter++) | 0;
      a = b ^ (b >>> 9);
      b = (c * 9) | 0;
      c = (((c << 21) | (c >>> 11)) + output) | 0;
      samples[index] = values[output >>> highIndexShift];
      samples[index + 1] = values[output & lowIndexMask];
    }
    state = { a, b, c, counter };
  }

  drawSamples(new Float64Array(WARM_UP_SAMPLE_COUNT));
  return drawSamples;
}
