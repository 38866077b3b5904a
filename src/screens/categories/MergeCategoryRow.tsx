import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FieldRow, ListRow, PickerSheet, ProgressBar, RowCard } from '../../components';
import { getCategoryUsage, mergeCategories } from '../../domain/categories/mergeCategories';
import type { Category } from '../../domain/records/schemas';
import type { Progress } from '../../domain/scheduling';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';
import { useCategoryOptions } from './categoryOptions';

function UsageCard({ categoryId }: { categoryId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { transactionCount, billCount, hasBudget } = useQuery(getCategoryUsage, categoryId);
  return (
    <RowCard>
      <FieldRow icon="receipt-outline" label={t('categories.transactions')} value={formatCount(transactionCount)} />
      {billCount > 0 && <FieldRow icon="calendar-outline" label={t('bills.title')} value={formatCount(billCount)} />}
      {hasBudget && (
        <FieldRow
          icon="pie-chart-outline"
          label={t('categories.merge.budget')}
          value={t('categories.merge.budgetEffect')}
        />
      )}
    </RowCard>
  );
}

export function MergeCategoryRow({ category, onDone }: { category: Category; onDone(): void }): ReactElement {
  const { id: sourceId, kind = 'expense' } = category;
  const { t } = useTranslation();
  const services = useServices();
  const { getCategoryLabel } = useLookups();
  const showCommitToast = useCommitToast();
  const pickerSheet = useDisclosure();
  const confirmSheet = useDisclosure();
  const options = useCategoryOptions(kind).filter(({ value }) => value !== sourceId);
  const [targetId, setTargetId] = useState('');
  const [progress, setProgress] = useState<Progress>();
  const names = { source: getCategoryLabel(sourceId).name, target: getCategoryLabel(targetId).name };

  function selectTarget(id: string): void {
    setTargetId(id);
    confirmSheet.openSheet();
  }

  async function confirmMerge(): Promise<void> {
    const commit = await mergeCategories(services, { sourceId, targetId }, setProgress).finally(() =>
      setProgress(undefined),
    );
    showCommitToast(t('categories.merge.done', names), commit);
    onDone();
  }

  return (
    <>
      <ListRow
        tile={{ icon: 'git-merge', color: HUES.blue }}
        title={t('categories.merge.action')}
        subtitle={t('categories.merge.hint')}
        onPress={pickerSheet.openSheet}
      />
      <PickerSheet
        {...pickerSheet.sheetProps}
        title={t('categories.merge.pickerTitle')}
        options={options}
        onSelect={selectTarget}
      />
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        title={t('categories.merge.title', names)}
        message={t('categories.merge.message', names)}
        confirmLabel={t('categories.merge.confirm')}
        onConfirm={confirmMerge}
      >
        {progress ? (
          <ProgressBar
            label={t('categories.merge.progress')}
            fraction={progress.completedCount / progress.totalCount}
          />
        ) : (
          <UsageCard categoryId={sourceId} />
        )}
      </ConfirmSheet>
    </>
  );
}
