import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { ScenarioLoader } from '../../components/results/ScenarioLoader';
import { useStores } from '../../hooks/useStores';
import { editorText } from '../../locales/en/editor';
import type { ScreenProps } from '../../navigation/types';
import { EditorForm } from './EditorForm';

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>) {
  const { scenarioStore } = useStores();
  const isRestored = params.isRestored ?? false;
  const [scenarioId] = useState(() => params.scenarioId ?? createUuid());
  // A restored draft may belong to a scenario that was never saved.
  const [isStored] = useState(() => scenarioStore.getState().summaries.some(({ id }) => id === scenarioId));

  if (!isStored) return <EditorForm scenarioId={scenarioId} savedContent={null} isRestored={isRestored} />;
  return (
    <ScenarioLoader scenarioId={scenarioId} title={editorText.title}>
      {({ content }) => <EditorForm scenarioId={scenarioId} savedContent={content} isRestored={isRestored} />}
    </ScenarioLoader>
  );
}
