import type { z } from 'zod';

import { MONTHS_PER_YEAR } from '../engine';
import { validationText } from '../locales/en/validation';
import { fieldSchemas } from './fieldSchemas';
import { parseDecimal } from '../utils/parseDecimal';

export type InputError = { message: string; isEmpty: boolean };
/** `value` is NaN exactly when there is an `error`. */
export type NumberReading = { value: number; error?: InputError };

const createFailure = (message: string, isEmpty = false): NumberReading => ({
  value: NaN,
  error: { message, isEmpty },
});

function validateNumber(value: number, schema: z.ZodType<number>, isEmpty = false): NumberReading {
  const { error } = schema.safeParse(value);
  return error ? createFailure(error.issues[0].message, isEmpty) : { value };
}

/** Empty text gets the schema's own message, which says what is allowed. */
export function readNumber(text: string, schema: z.ZodType<number>, decimalSeparator: string): NumberReading {
  const parsed = parseDecimal(text, decimalSeparator);
  if ('value' in parsed) return validateNumber(parsed.value, schema);
  return parsed.error === 'empty'
    ? validateNumber(NaN, schema, true)
    : createFailure(validationText.unreadable);
}

/** The term in months. Either part may be empty, and a fraction of a year must come to whole months. */
export function readTerm(yearsText: string, monthsText: string, decimalSeparator: string): NumberReading {
  const parts = [yearsText, monthsText].map((text) => parseDecimal(text, decimalSeparator));
  const errors = parts.flatMap((part) => ('error' in part ? [part.error] : []));
  if (errors.includes('unreadable')) return createFailure(validationText.unreadable);

  const [years, months] = parts.map((part) => ('value' in part ? part.value : 0));
  const termMonths = years * MONTHS_PER_YEAR + months;
  if (years < 0 || months < 0) return createFailure(validationText.term);
  if (!Number.isInteger(termMonths)) return createFailure(validationText.wholeMonths);
  return validateNumber(termMonths, fieldSchemas.termMonths, errors.length === parts.length);
}
