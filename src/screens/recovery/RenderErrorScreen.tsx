import { EmptyState } from '../../components/common/EmptyState';
import { recoveryText } from '../../locales/en/recovery';
import { RecoveryLayout } from './RecoveryLayout';

export function RenderErrorScreen({ resetErrorBoundary }: { resetErrorBoundary(): void }) {
  const { title, body, action } = recoveryText.renderError;
  return (
    <RecoveryLayout>
      <EmptyState
        icon="construct-outline"
        title={title}
        body={body}
        action={{ label: action, onPress: resetErrorBoundary }}
      />
    </RecoveryLayout>
  );
}
