import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { commonText } from '../../locales/en/common';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { FONT_FAMILIES } from '../../styles/tokens';
import { formatInputNumber } from '../../utils/formatInputNumber';
import { parseDecimal } from '../../utils/parseDecimal';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { useFieldStyles } from './Field';
import { Touchable } from './Touchable';

type FilledInputProps = Omit<TextInputProps, 'onBlur'> & {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A unit, such as "% a year". */
  suffix?: string;
  ref?: Ref<TextInput>;
};

/** The filled text box. Put it inside a `Field`, which draws the label and the error. */
export function FilledInput({
  label,
  isInvalid,
  leading,
  trailing,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: FilledInputProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, isInvalid && fieldStyles.invalidBox]}>
      {leading}
      <TextInput
        aria-label={label}
        accessibilityHint={suffix}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // iOS takes its caret colour from the selection. Android would paint it opaque behind the text.
        selectionColor={Platform.select({ ios: colors.accent })}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputProps.value === '' && styles.placeholder]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {suffix !== undefined && (
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {suffix}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

type NumberInputProps = Omit<FilledInputProps, 'leading' | 'trailing'> & {
  currencySymbol?: string;
  /** Adds a sign button, because the iOS decimal pad has no minus key. */
  allowsNegative?: boolean;
};

/** Holds text as typed, selects it on focus, and formats it on blur if it can be read. */
export function NumberInput({ currencySymbol, allowsNegative, onBlur, ...inputProps }: NumberInputProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { label, value, onChangeText } = inputProps;

  function formatOnBlur() {
    const parsed = parseDecimal(value, formatter.decimalSeparator);
    const formattedText = 'value' in parsed ? formatInputNumber(parsed.value, formatter) : value;
    if (formattedText !== value) onChangeText(formattedText);
    onBlur?.();
  }

  const toggleSign = () => onChangeText(/^\s*[-−]/.test(value) ? value.replace(/^\s*[-−]/, '') : `−${value}`);

  const leading = currencySymbol !== undefined && (
    <AppText variant="heading" color="accentText" aria-hidden>
      {currencySymbol}
    </AppText>
  );
  // The sign button follows the number: in front of it, "± 8" would read as a margin of error.
  const trailing = allowsNegative && (
    <Touchable label={commonText.toggleSign(label)} onPress={toggleSign} style={styles.signButton}>
      <View style={styles.signKey}>
        <AppText variant="bodyStrong" color="accentText" allowFontScaling={false}>
          ±
        </AppText>
      </View>
    </Touchable>
  );
  return (
    <FilledInput
      inputMode="decimal"
      selectTextOnFocus
      autoCorrect={false}
      leading={leading}
      trailing={trailing}
      onBlur={formatOnBlur}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 18,
    color: colors.textPrimary,
  },
  placeholder: { fontFamily: FONT_FAMILIES.regular },
  signButton: { alignItems: 'center', justifyContent: 'center', marginLeft: -8, marginRight: -12 },
  signKey: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
