import { ScreenHeader } from '../../components/common/Header';

export function AssumptionsScreen() {
  return <ScreenHeader title="Assumptions" />;
}
