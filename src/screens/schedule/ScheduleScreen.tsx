import { ScreenHeader } from '../../components/common/Header';

export function ScheduleScreen() {
  return <ScreenHeader title="Schedule" />;
}
