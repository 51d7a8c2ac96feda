import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScrollBody } from '../../components/common/Screen';

export function RecoveryLayout({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{ height: top }} />
      <ScrollBody isCentered>{children}</ScrollBody>
    </Screen>
  );
}
