import { ScreenHeader } from '../../components/common/Header';

export function BackupScreen() {
  return <ScreenHeader title="Backup" />;
}
