import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { fieldLabels } from '../../../locales/en/editorFields';
import { useEditorState, useFormField } from '../editorContext';
import { FIELD_HELP_TOPICS } from '../form/fieldHelpTopics';
import { type FieldName, type FieldNameOfType, REQUIRED_ENTRIES } from '../form/formValues';

export function getFieldHeading(name: FieldName) {
  return { label: fieldLabels[name], helpTopic: FIELD_HELP_TOPICS[name] };
}

export function useFieldIssue(name: FieldName) {
  return useEditorState(useShallow((state) => state.issues.find((issue) => issue.name === name)));
}

/** Binds a text input. Being empty is not shown as an error while it has focus, or before a required entry is visited. */
export function useTextField(name: FieldNameOfType<string | null>) {
  const { field, fieldState } = useFormField(name);
  const issue = useFieldIssue(name);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const isAwaited = isFocused || (!fieldState.isTouched && REQUIRED_ENTRIES.some((entry) => entry === name));
  const error = issue?.isEmpty && isAwaited ? undefined : issue?.message;
  return {
    error,
    focusInput: () => inputRef.current?.focus(),
    inputProps: {
      ref: inputRef,
      value: field.value ?? '',
      isInvalid: error !== undefined,
      onChangeText: (text: string) => field.onChange(text),
      onFocus: () => setIsFocused(true),
      onBlur() {
        setIsFocused(false);
        field.onBlur();
      },
    },
  };
}
