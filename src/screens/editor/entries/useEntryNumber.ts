import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

import { useFormatter } from '../../../hooks/useFormatter';
import { formatInputNumber } from '../../../utils/formatInputNumber';
import { readNumber } from '../../../scenario/readNumber';

/** The number input of an entry's sheet. Being empty is shown as an error only after `submitValue`. */
export function useEntryNumber(initialValue: number | undefined, schema: z.ZodType<number>) {
  const formatter = useFormatter();
  const initialText = initialValue === undefined ? '' : formatInputNumber(initialValue, formatter);
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const reading = readNumber(text, schema, formatter.decimalSeparator);
  const error = reading.error?.isEmpty && !wasSubmitted ? undefined : reading.error?.message;

  /** The valid value. Otherwise null, with the input focused and its error shown. */
  function submitValue(): number | null {
    setWasSubmitted(true);
    if (!reading.error) return reading.value;
    inputRef.current?.focus();
    return null;
  }

  return {
    error,
    hasChanged: text !== initialText,
    submitValue,
    inputProps: {
      ref: inputRef,
      value: text,
      onChangeText: setText,
      isInvalid: error !== undefined,
      // The iOS decimal pad has no return key, so this adds a Done button above it.
      returnKeyType: 'done' as const,
    },
  };
}
