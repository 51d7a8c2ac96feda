import { useDeferredAction } from '../../hooks/useDeferredAction';
import { DividedList, ListRow, type ListRowProps } from './Rows';
import { Sheet, type SheetProps } from './Sheet';

type ActionSheetProps = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> & { actions: ListRowProps[] };

/** A menu. The chosen action runs once, after the sheet has closed, so it may open another sheet or screen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);

  return (
    <Sheet {...sheetProps} onClosed={runDeferredAction}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            accessory={action.isLocked ? undefined : null}
            {...action}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
