import { useState } from 'react';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ListRow } from '../../components/common/Rows';
import { useStores } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { settingsText } from '../../locales/en/settings';

export function DeleteAllDataRow() {
  const text = settingsText.deleteAll;
  const { deleteAllData } = useStores();
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="trash-outline" title={text.title} isDestructive onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title={text.confirmTitle}
        message={text.message}
        confirmLabel={text.confirm}
        onConfirm={() => deleteAllData().catch(() => showToast(text.failed, 'error'))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
