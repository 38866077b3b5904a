import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FieldRow, ListRow, ListSheet, RowCard, SectionHeader } from '../../components';
import type { Backup } from '../../domain/backup/readBackup';
import type { RestorePlan } from '../../domain/backup/restoreBackup';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { HUES } from '../../theme';

const CONTENT_KINDS = [
  { kind: 'transaction', tile: { icon: 'receipt', color: HUES.green } },
  { kind: 'receipt', tile: { icon: 'image', color: HUES.teal } },
  { kind: 'account', tile: { icon: 'wallet', color: HUES.blue } },
  { kind: 'category', tile: { icon: 'pricetag', color: HUES.pink } },
  { kind: 'budget', tile: { icon: 'pie-chart', color: HUES.purple } },
  { kind: 'bill', tile: { icon: 'calendar', color: HUES.yellow } },
  { kind: 'otherFile', tile: { icon: 'document', color: HUES.grey } },
] as const;
const EXISTING_OUTCOMES = ['updated', 'kept', 'identical'] as const;

interface RestorePreviewProps {
  backup: Backup;
  plan: RestorePlan;
}

function countAdditions(plan: RestorePlan, kind: (typeof CONTENT_KINDS)[number]['kind']): number {
  if (kind === 'receipt') return plan.receiptCount;
  if (kind === 'otherFile') return plan.otherFileCount;
  return plan.records.added.filter((record) => record.kind === kind).length;
}

function RestoreBanner({ backup, plan }: RestorePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { hasChanges, homeCurrency, isNewerFormat } = plan;
  const backupCurrency = backup.settings?.homeCurrency;
  if (!hasChanges) return <Banner tone="positive" icon="checkmark-circle" message={t('backup.restore.nothing')} />;
  if (isNewerFormat) return <Banner message={t('backup.restore.newerFormat')} />;
  if (backupCurrency === homeCurrency) return null;
  return (
    <Banner icon="swap-horizontal" message={t('backup.restore.otherCurrency', { backupCurrency, homeCurrency })} />
  );
}

export function RestorePreview({ backup, plan }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const problemSheet = useDisclosure();
  const problemTitle = t('backup.restore.problems.title', { count: plan.problems.length });
  const additions = CONTENT_KINDS.map((item) => ({ ...item, count: countAdditions(plan, item.kind) })).filter(
    ({ count }) => count > 0,
  );
  const outcomes = EXISTING_OUTCOMES.filter((outcome) => plan.records[outcome].length > 0);

  return (
    <>
      <RestoreBanner backup={backup} plan={plan} />
      <RowCard>
        <ListRow
          tile={{ icon: 'archive', color: HUES.orange }}
          title={backup.name}
          subtitle={t('backup.restore.recordCount', { count: backup.records.length })}
        />
        {!!plan.homeCurrency && <FieldRow label={t('backup.restore.homeCurrency')} value={plan.homeCurrency} />}
        {plan.problems.length > 0 && (
          <ListRow
            hasChevron
            tile={{ icon: 'warning', color: HUES.yellow }}
            title={problemTitle}
            subtitle={t('backup.restore.problems.subtitle')}
            onPress={problemSheet.openSheet}
          />
        )}
      </RowCard>
      {additions.length > 0 && (
        <>
          <SectionHeader title={t('backup.restore.added')} />
          <RowCard>
            {additions.map(({ kind, tile, count }) => (
              <ListRow key={kind} tile={tile} title={t(`backup.restore.kinds.${kind}`)} value={formatCount(count)} />
            ))}
          </RowCard>
        </>
      )}
      {outcomes.length > 0 && (
        <>
          <SectionHeader title={t('backup.restore.existing')} />
          <RowCard>
            {outcomes.map((outcome) => (
              <ListRow
                key={outcome}
                lineCount={2}
                title={t(`backup.restore.outcomes.${outcome}.title`)}
                subtitle={t(`backup.restore.outcomes.${outcome}.text`)}
                value={formatCount(plan.records[outcome].length)}
              />
            ))}
          </RowCard>
        </>
      )}
      <ListSheet
        {...problemSheet.sheetProps}
        title={problemTitle}
        items={plan.problems}
        getRowProps={({ path, reason, field, value }) => ({
          title: t(`backup.restore.problems.reasons.${reason}`, { field, value }),
          subtitle: path,
        })}
      />
    </>
  );
}
