import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../components';
import type { ImportPreview } from '../../domain/statements/import/previewImport';
import { useDisclosure } from '../../hooks/useDisclosure';

interface ImportButtonProps {
  preview: ImportPreview | undefined;
  hasOpenQuestion: boolean;
  /** The new rows, less those of accepted matches. */
  rowCount: number;
  isLoading: boolean;
  onImport(preview: ImportPreview): unknown;
  onDiscard(): void;
}

/** Says what is still missing, and asks before it adds every row that looks like a duplicate. */
export function ImportButton(props: ImportButtonProps): ReactElement {
  const { preview, hasOpenQuestion, rowCount, isLoading, onImport, onDiscard } = props;
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  if (!preview || hasOpenQuestion) {
    const label = t(preview ? 'statements.confirm.answer' : 'statements.confirm.chooseAccount');
    return <Button isDisabled label={label} isLoading={isLoading} onPress={openSheet} />;
  }
  if (preview.newRows.length === 0) {
    return <Button variant="tinted" label={t('backup.chooseAnotherFile')} isLoading={isLoading} onPress={onDiscard} />;
  }

  const matchCount = preview.suggestions.filter(({ kind }) => kind === 'match').length;
  const areMatchesIgnored = matchCount > 0 && rowCount === preview.newRows.length;
  return (
    <>
      <Button
        label={rowCount > 0 ? t('statements.confirm.import', { count: rowCount }) : t('statements.confirm.matchesOnly')}
        isLoading={isLoading}
        onPress={areMatchesIgnored ? openSheet : () => onImport(preview)}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('statements.confirm.unreviewed', { count: matchCount })}
        message={t('statements.confirm.unreviewedMessage')}
        confirmLabel={t('statements.confirm.anyway')}
        cancelLabel={t('statements.confirm.goBack')}
        onConfirm={() => onImport(preview)}
      />
    </>
  );
}
