import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../domain/platform/documents';
import type { ProgressListener } from '../../domain/scheduling';
import { previewImport } from '../../domain/statements/import/previewImport';
import { readStatement, type StatementReading } from '../../domain/statements/import/readStatement';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/statements/limits';
import { useLookups } from '../../hooks/useLookups';
import { useServices } from '../../hooks/useServices';
import { type CommitResult, CommitResultScreen } from '../shared/CommitResultScreen';
import { PickFileScreen } from '../shared/PickFileScreen';
import { type ImportDraft, ImportReviewScreen } from './ImportReviewScreen';

export function ImportStatementScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { categories } = useLookups();
  const [draft, setDraft] = useState<ImportDraft>();
  const [result, setResult] = useState<CommitResult>();

  async function updateDraft(
    reading: StatementReading,
    createsCategories: boolean,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const { fileName, sections } = reading;
    const request = { fileName, sections, createsCategories, displayedCategories: categories };
    const hasAccounts = sections.every(({ accountId }) => accountId !== undefined);
    setDraft({
      reading,
      createsCategories,
      preview: hasAccounts ? await previewImport(services, request, onProgress) : undefined,
    });
  }

  async function readFile(file: PickedFile, onProgress: ProgressListener): Promise<void> {
    await updateDraft(await readStatement(services, file), true, onProgress);
  }

  if (result) return <CommitResultScreen {...result} />;
  if (draft) {
    return (
      <ImportReviewScreen
        {...draft}
        onChange={updateDraft}
        onDiscard={() => setDraft(undefined)}
        onImported={setResult}
      />
    );
  }
  return (
    <PickFileScreen
      title={t('statements.title')}
      intro={{ icon: 'download', title: t('statements.intro.title'), message: t('statements.intro.message') }}
      notes={[
        { icon: 'lock-closed-outline', text: t('statements.intro.privacy') },
        { icon: 'copy-outline', text: t('statements.intro.repeat') },
        {
          icon: 'document-outline',
          text: t('statements.intro.limits', { megabytes: MAX_FILE_MEGABYTES, rowCount: MAX_ROW_COUNT }),
        },
      ]}
      readingTitle={t('statements.reading')}
      readFile={readFile}
    />
  );
}
