import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { HUES } from '../../theme';

interface DeleteRecordRowProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  onConfirm(): Promise<void>;
}

/** An editor's Delete row, with the sheet that confirms it. */
export function DeleteRecordRow({
  label,
  confirmTitle,
  confirmMessage,
  onConfirm,
}: DeleteRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  return (
    <>
      <ListRow tile={{ icon: 'trash', color: HUES.pink }} title={label} onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title={confirmTitle}
        message={confirmMessage}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={onConfirm}
      />
    </>
  );
}
