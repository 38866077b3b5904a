import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, Stack, Text } from '../../../components';
import type { ConnectionPreview } from '../../../domain/sync/connection';
import { useFormatter } from '../../../hooks/useFormatter';

const COUNTED_KINDS = ['transaction', 'account', 'budget', 'bill'] as const;

function TableRow({ label, cells, isHeading }: { label?: string; cells: string[]; isHeading?: boolean }): ReactElement {
  return (
    <Row accessible>
      <Stack flex={3}>
        <Text color="secondaryText">{label}</Text>
      </Stack>
      {cells.map((cell, index) => (
        <Stack key={index} flex={2}>
          <Text variant={isHeading ? 'secondary' : 'bodyStrong'} align="right">
            {cell}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** A table with one column for each ledger that exists: the remote's and this device's. */
export function LedgerComparison({ preview }: { preview: ConnectionPreview }): ReactElement | null {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const columns = (['remoteLedger', 'localLedger'] as const).flatMap((key) => {
    const summary = preview[key];
    return summary ? { ...summary, heading: t(`sync.preview.${key}`) } : [];
  });
  if (columns.length === 0) return null;

  return (
    <Card gap="sm">
      <TableRow isHeading cells={columns.map(({ heading }) => heading)} />
      <Divider />
      {COUNTED_KINDS.map((kind) => (
        <TableRow
          key={kind}
          label={t(`sync.preview.kinds.${kind}`)}
          cells={columns.map(({ recordCounts }) => formatCount(recordCounts[kind]))}
        />
      ))}
      <TableRow
        label={t('money.currency')}
        cells={columns.map(({ homeCurrency }) => homeCurrency ?? t('sync.records.none'))}
      />
    </Card>
  );
}
