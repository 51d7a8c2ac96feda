import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { createThemedStyles, layoutStyles, useTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../styles/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { RowText } from './Rows';
import { Touchable } from './Touchable';

type OptionRowProps = {
  title: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
};

/** One of several mutually exclusive choices. */
export function OptionRow({ title, detail, leading, isSelected, onSelect }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={detail ? `${title}, ${detail}` : title}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {leading}
      <RowText title={title} detail={detail} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentFill' : 'textSecondary'}
      />
    </Touchable>
  );
}

type ToggleProps = { title: string; detail?: string; isOn: boolean; onChange(isOn: boolean): void };

export function CheckboxRow({
  title,
  detail,
  isOn,
  onChange,
  isDisabled,
}: ToggleProps & { isDisabled?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <Icon
        name={isOn ? 'checkbox' : 'square-outline'}
        size={28}
        color={isOn ? 'accentFill' : isDisabled ? 'border' : 'textSecondary'}
      />
      <RowText title={title} detail={detail} />
    </Touchable>
  );
}

type SwitchRowProps = ToggleProps & {
  leading?: ReactNode;
  /** Such as a `HelpButton`. */ accessory?: ReactNode;
};

export function SwitchRow({ title, detail, isOn, onChange, leading, accessory }: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.toggle}>
      <View style={[layoutStyles.row, layoutStyles.fill]}>
        {leading}
        <RowText title={title} detail={detail} />
      </View>
      {accessory}
      <Switch
        // The native switch ignores aria-label.
        accessibilityLabel={title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={10}
        trackColor={{ false: colors.border, true: colors.accentFill }}
        thumbColor={colors.thumb}
        ios_backgroundColor={colors.border}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.input + 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceInset,
  },
  selectedOption: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
}));
