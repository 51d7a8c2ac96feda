import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../styles/theme';
import { type ColorName, RADII } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonColors = { fill?: ColorName; text: ColorName };

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', text: 'onAccent' },
  secondary: { fill: 'accentTint', text: 'accentText' },
  danger: { fill: 'danger', text: 'onDanger' },
  text: { text: 'accentText' },
  dangerText: { text: 'danger' },
} satisfies Record<string, ButtonColors>;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isLoading, style } = props;
  const { colors } = useTheme();
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  const { fill, text }: ButtonColors = isDisabled
    ? { fill: variantColors.fill && 'border', text: 'textSecondary' }
    : variantColors;

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        fill && (isCompact ? styles.compact : styles.regular),
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <AppText
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = { icon: IconName; label: string; onPress(): void; color?: ColorName; size?: number };

export function IconButton({ icon, label, onPress, color, size = 24 }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.pill,
  },
  regular: { minHeight: 52, paddingHorizontal: 24, paddingVertical: 10 },
  compact: { paddingHorizontal: 18, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
