import { commonText } from '../../locales/en/common';
import { Notice } from '../common/Notice';

export function StaleNotice({ onRerun, isRunning }: { onRerun(): void; isRunning?: boolean }) {
  const { title, body, action } = commonText.stale;
  return (
    <Notice isEmphasized title={title} action={{ label: action, onPress: onRerun, isLoading: isRunning }}>
      {body}
    </Notice>
  );
}
