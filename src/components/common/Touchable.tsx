import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../styles/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'role'> & {
  /** What a screen reader announces. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a required label, a thumb-sized target and a pressed state. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
