import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { BottomBar } from '../../components/common/Screen';
import { commonText } from '../../locales/en/common';
import { SPACING } from '../../styles/tokens';

type ActionBarProps = ComponentProps<typeof Button> & { onCancel(): void };

/** The main button of an import step, over Cancel. The step cannot be cancelled while it is loading. */
export function ActionBar({ onCancel, ...buttonProps }: ActionBarProps) {
  return (
    <BottomBar style={styles.bar}>
      <Button {...buttonProps} />
      <Button
        label={commonText.cancel}
        variant="text"
        isDisabled={buttonProps.isLoading}
        onPress={onCancel}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ bar: { gap: 0, paddingBottom: SPACING.tiny } });
