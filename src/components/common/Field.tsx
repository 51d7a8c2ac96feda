import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HelpTopic } from '../../config/helpTopics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type FieldProps = {
  label: string;
  helpTopic?: HelpTopic;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
};

/** A label with its "?", a control, and the control's hint or error. */
export function Field({ label, helpTopic, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <View style={layoutStyles.row}>
        <AppText variant="label" color="textSecondary" style={layoutStyles.fill}>
          {label}
        </AppText>
        {helpTopic && <HelpButton topic={helpTopic} subject={label} />}
      </View>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useFieldStyles();
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="caption" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

type SelectFieldProps = FieldProps & { value: string; icon?: IconName; onPress(): void };

/** Looks like an input, and opens a sheet or picker. */
export function SelectField({ value, icon = 'chevron-down', onPress, ...fieldProps }: SelectFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${value}`}
        onPress={() => onPress()}
        style={[styles.box, styles.selectBox, Boolean(fieldProps.error) && styles.invalidBox]}
      >
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {value}
        </AppText>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  selectBox: { paddingVertical: 8 },
  focusedBox: { borderColor: colors.accentFill },
  invalidBox: { borderColor: colors.danger },
}));
