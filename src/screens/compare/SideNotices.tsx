import { Notice } from '../../components/common/Notice';
import { useRunScenario } from '../../hooks/useRunScenario';
import { commonText } from '../../locales/en/common';
import { compareText } from '../../locales/en/compare';
import type { ScenarioDetail } from '../../scenario/types';

/** Offers to run a scenario whose result is stale or missing. */
export function RunNotice({ detail }: { detail: ScenarioDetail }) {
  const { runScenario, isRunning } = useRunScenario(detail);
  const { name } = detail.content;
  const { title, body } = detail.run ? compareText.stale : compareText.notRun;
  const { action } = detail.run ? commonText.stale : commonText.notRun;
  return (
    <Notice
      isEmphasized
      title={title(name)}
      action={{ label: action, onPress: runScenario, isLoading: isRunning }}
    >
      {body}
    </Notice>
  );
}

export function UnreadableNotice({ name, onRetry }: { name: string; onRetry(): void }) {
  const { title, body } = compareText.unreadable;
  return (
    <Notice isEmphasized title={title(name)} action={{ label: commonText.retry, onPress: onRetry }}>
      {body}
    </Notice>
  );
}
