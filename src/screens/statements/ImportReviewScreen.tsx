import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardItem,
  EmptyState,
  Header,
  LeaveConfirmationSheet,
  ListScreen,
  SectionHeader,
  Stack,
} from '../../components';
import { commitImport, NO_DECISIONS } from '../../domain/statements/import/commitImport';
import type { ImportPreview } from '../../domain/statements/import/previewImport';
import {
  changeChoices,
  chooseAccount,
  rememberChoices,
  type StatementReading,
} from '../../domain/statements/import/readStatement';
import { listAddedRows, summarizeImport } from '../../domain/statements/import/summarizeImport';
import type { ReadingChoices } from '../../domain/statements/services';
import { useAction } from '../../hooks/useAction';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useDataVersion } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import type { CommitResult } from '../shared/CommitResultScreen';
import { ProgressScreen } from '../shared/ProgressScreen';
import { AccountSummaryCards } from './AccountSummaryCards';
import { FindingsCard } from './FindingsCard';
import { ImportButton } from './ImportButton';
import { PreviewRow } from './PreviewRow';
import { QuestionCard } from './QuestionCard';
import { ReadingOptionsCard } from './ReadingOptionsCard';
import { StatementCard } from './StatementCard';
import { toggleItem } from './toggleItem';

export interface ImportDraft {
  reading: StatementReading;
  createsCategories: boolean;
  /** Undefined until every section of the file has an account. */
  preview: ImportPreview | undefined;
}

interface ImportReviewScreenProps extends ImportDraft {
  onChange(reading: StatementReading, createsCategories: boolean): Promise<void>;
  onDiscard(): void;
  onImported(result: CommitResult): void;
}

export function ImportReviewScreen(props: ImportReviewScreenProps): ReactElement {
  const { reading, createsCategories, preview, onChange, onDiscard, onImported } = props;
  const { t } = useTranslation();
  const services = useServices();
  const [acceptedKeys, setAcceptedKeys] = useState(NO_DECISIONS.acceptedKeys);
  const [keptBalanceAccountIds, setKeptBalanceAccountIds] = useState(NO_DECISIONS.keptBalanceAccountIds);
  const addedRows = useMemo(() => (preview ? listAddedRows(preview, acceptedKeys) : []), [acceptedKeys, preview]);
  const dataVersion = useDataVersion();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `dataVersion` stands for the stored balances.
  const summaries = useMemo(() => summarizeImport(services, addedRows), [addedRows, dataVersion, services]);
  const leave = useLeaveConfirmation(!!preview?.newRows.length);

  const update = useAction(
    async (getReading: () => Promise<StatementReading>, isCreating: boolean = createsCategories) =>
      onChange(await getReading(), isCreating),
  );
  const importing = useProgressAction(async (onProgress, confirmedPreview: ImportPreview) => {
    await rememberChoices(services, reading);
    const decisions = { acceptedKeys, keptBalanceAccountIds };
    const commit = await commitImport(services, { preview: confirmedPreview, decisions }, onProgress);
    const count = addedRows.length;
    onImported({ commit, title: count > 0 ? t('statements.done.title', { count }) : t('statements.done.matchesOnly') });
  });

  function applyChoices(changes: ReadingChoices): Promise<void> {
    return update.run(() => changeChoices(services, reading, changes));
  }

  if (importing.isRunning) return <ProgressScreen title={t('statements.importing')} fraction={importing.fraction} />;

  const emptyKey = reading.statement.rows.length > 0 ? 'upToDate' : 'unreadable';
  const listHeader = (
    <Stack>
      <StatementCard
        reading={reading}
        onChooseAccount={(section) => update.run(() => chooseAccount(services, reading, section))}
      />
      {preview && (
        <>
          {reading.questions.map((question) => (
            <QuestionCard
              key={question.code}
              question={question}
              reading={reading}
              onAnswer={(answers) => applyChoices({ answers })}
            />
          ))}
          {summaries.map((summary) => (
            <AccountSummaryCards
              key={summary.account.id}
              summary={summary}
              statement={reading.statement}
              keepsBalance={keptBalanceAccountIds.has(summary.account.id)}
              onToggleBalance={() => setKeptBalanceAccountIds(toggleItem(keptBalanceAccountIds, summary.account.id))}
            />
          ))}
          <FindingsCard
            preview={preview}
            statement={reading.statement}
            acceptedKeys={acceptedKeys}
            onChange={setAcceptedKeys}
          />
          <ReadingOptionsCard
            reading={reading}
            preview={preview}
            onChange={applyChoices}
            onCreateCategories={(isCreating) => update.run(async () => reading, isCreating)}
          />
          {addedRows.length > 0 ? (
            <SectionHeader isListItem title={t('statements.rows.title')} />
          ) : (
            <EmptyState
              icon={emptyKey === 'upToDate' ? 'checkmark-done' : 'search'}
              title={t(`statements.rows.${emptyKey}.title`)}
              message={t(`statements.rows.${emptyKey}.message`)}
            />
          )}
        </>
      )}
    </Stack>
  );
  return (
    <>
      <ListScreen
        header={<Header title={t('statements.title')} />}
        footer={
          <ImportButton
            preview={preview}
            hasOpenQuestion={reading.statement.ambiguities.length > 0}
            rowCount={addedRows.length}
            isLoading={update.isRunning}
            onImport={importing.run}
            onDiscard={onDiscard}
          />
        }
        ListHeaderComponent={listHeader}
        data={addedRows}
        renderItem={({ item, index }) => (
          <CardItem isFirst={index === 0} isLast={index === addedRows.length - 1}>
            <PreviewRow transaction={item.transaction} newCategories={preview?.unknownCategories ?? []} />
          </CardItem>
        )}
      />
      <LeaveConfirmationSheet confirmation={leave} />
    </>
  );
}
