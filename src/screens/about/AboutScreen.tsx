import { ScreenHeader } from '../../components/common/Header';

export function AboutScreen() {
  return <ScreenHeader title="About" />;
}
