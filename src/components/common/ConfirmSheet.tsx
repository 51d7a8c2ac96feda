import { useDeferredAction } from '../../hooks/useDeferredAction';
import { commonText } from '../../locales/en/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type ConfirmSheetProps = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> & {
  message: string;
  confirmLabel: string;
  /** Runs once, after the sheet has closed. */
  onConfirm(): void;
};

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheetProps }: ConfirmSheetProps) {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  const footer = (
    <>
      <Button label={confirmLabel} variant="danger" onPress={() => closeThenRun(onConfirm)} />
      <Button label={commonText.cancel} variant="text" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} onClosed={runDeferredAction} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
