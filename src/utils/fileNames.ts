import sanitizeFileName from 'sanitize-filename';

import { truncateText } from '../scenario/names';

const FALLBACK_BASE_NAME = 'Sparepath';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a name stays under the 255-byte limit. */
const MAX_BASE_NAME_LENGTH = 80;

/** Legal in a file name, but reserved in a file:// URI or rejected by Android's java.net.URI. */
const URI_UNSAFE_CHARACTERS = /[%#[\]^{}`]/g;

/** Bidirectional controls can disguise the extension; an unpaired surrogate has no UTF-8 form. */
const UNPRINTABLE_CHARACTERS = /[\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;

/** A leading dot hides the file, and a leading =, +, - or @ starts a spreadsheet formula. */
const UNSAFE_PREFIX = /^[\s.=+\-@]+/;

/** A file name that is valid on iOS, Android and desktop systems. `extension` has no leading dot. */
export function createSafeFileName(baseName: string, extension: string): string {
  const readableName = sanitizeFileName(baseName, { replacement: ' ' })
    .replace(URI_UNSAFE_CHARACTERS, ' ')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(UNSAFE_PREFIX, '');
  // Shortening can expose a trailing dot or a reserved Windows name, so the result is sanitised again.
  const safeName = sanitizeFileName(truncateText(readableName, MAX_BASE_NAME_LENGTH));
  return `${safeName || FALLBACK_BASE_NAME}.${extension}`;
}
