import { createContext, useContext } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { useFormatter } from '../../hooks/useFormatter';
import type { EditorSetup, EditorState, EditorStore } from './form/editorStore';
import type { FormValues, ValueName } from './form/formValues';

/** Stable for the life of an editor, so that reading it never causes a re-render. */
export type Editor = EditorSetup &
  Pick<UseFormReturn<FormValues>, 'control' | 'setValues'> & {
    store: EditorStore;
    scrollToView(view: View): void;
  };

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, selector);
}

export function useFormValue<Name extends ValueName>(name: Name): FormValues[Name] {
  return useEditorState((state) => state.values[name]);
}

export function useFormField<Name extends ValueName>(name: Name) {
  return useController({ control: useEditor().control, name });
}

/** Formats in the scenario's currency. */
export function useEditorFormatter() {
  return useFormatter(useFormValue('currency'));
}
