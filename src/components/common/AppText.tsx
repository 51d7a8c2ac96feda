import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import { type ColorName, FONT_FAMILIES } from '../../styles/tokens';

const { regular, semiBold } = FONT_FAMILIES;

const variantStyles = StyleSheet.create({
  display: { fontFamily: semiBold, fontSize: 38, lineHeight: 48 },
  largeTitle: { fontFamily: semiBold, fontSize: 32, lineHeight: 41 },
  amount: { fontFamily: semiBold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 17 },
  // K2D has no tabular digits, so columns of figures use the system font.
  tabular: { fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
  tabularStrong: { fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'], fontWeight: '600' },
  tabularSmall: { fontSize: 12, lineHeight: 17, fontVariant: ['tabular-nums'] },
});

export type TextVariant = keyof typeof variantStyles;

/** iOS offers text sizes above 350%, at which no word fits a line. The layouts support 200%. */
export const MAX_FONT_SCALE = 2;
/** The largest styles are legible already, and scale less so that an amount still fits one line. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  largeTitle: 1.4,
  amount: 1.5,
};

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** A figure that shrinks to fit, and never wraps. */
export function FigureText({ style, ...props }: AppTextProps) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.5}
      style={[styles.figure, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Fitting scales the font but not `lineHeight`. If rounding leaves the frame shorter than that fixed
  // line, no font size fits, and iOS draws the text at 4 points.
  figure: { lineHeight: undefined, includeFontPadding: false },
});
