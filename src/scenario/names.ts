import { INPUT_LIMITS } from '../config/inputLimits';

/** Shortens `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** `baseName` plus `suffix`, numbered from 2 if that is taken, within the name limit. */
export function createUniqueName(baseName: string, existingNames: string[], suffix = ''): string {
  const takenNames = new Set(existingNames);
  for (let number = 1; ; number += 1) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const name = truncateText(baseName, INPUT_LIMITS.nameLength.max - ending.length) + ending;
    if (!takenNames.has(name)) return name;
  }
}
