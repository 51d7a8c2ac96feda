import { ScreenHeader } from '../../components/common/Header';

export function EditorScreen() {
  return <ScreenHeader title="Editor" />;
}
