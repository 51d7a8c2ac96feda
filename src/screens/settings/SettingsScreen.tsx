import { ScreenHeader } from '../../components/common/Header';

export function SettingsScreen() {
  return <ScreenHeader title="Settings" />;
}
