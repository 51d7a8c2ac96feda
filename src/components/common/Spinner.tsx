import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme } from '../../styles/theme';

type SpinnerProps = Pick<ActivityIndicatorProps, 'size' | 'style'> & { label: string };

/** An activity indicator that a screen reader can reach. The native view ignores `aria-label`. */
export function Spinner({ label, ...indicatorProps }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessible accessibilityLabel={label} color={colors.accent} {...indicatorProps} />
  );
}
