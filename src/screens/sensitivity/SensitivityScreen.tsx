import { ScreenHeader } from '../../components/common/Header';

export function SensitivityScreen() {
  return <ScreenHeader title="Sensitivity" />;
}
