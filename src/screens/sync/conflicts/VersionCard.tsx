import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Divider, FieldRow, ListRow, Row, Stack, Text } from '../../../components';
import type { Conflict } from '../../../domain/sync/conflicts';
import { createThemedStyles, HUES, RADII, SPACING } from '../../../theme';
import { type RecordDisplay, useRecordDisplay } from '../../records/useRecordDisplay';
import {
  type ConflictCause,
  type ConflictSide,
  getConflictCause,
  listVersionFields,
  type VersionField,
} from './describeConflict';

const CHOICE_KEYS = {
  bothEdited: { mine: 'keepMine', theirs: 'keepTheirs' },
  mineDeleted: { mine: 'delete', theirs: 'keep' },
  theirsDeleted: { mine: 'keep', theirs: 'delete' },
  invalidFile: { mine: 'keepMine', theirs: 'discardMine' },
} as const satisfies Record<ConflictCause, Record<ConflictSide, string>>;

interface VersionCardProps {
  conflict: Conflict;
  side: ConflictSide;
  isDisabled: boolean;
  onChoose(side: ConflictSide): unknown;
}

/** Nobody can choose between two hidden amounts. */
function revealAmounts({ formatter, ...display }: RecordDisplay): RecordDisplay {
  const formatMoney: typeof formatter.formatMoney = (minorUnits, currency, options) =>
    formatter.formatMoney(minorUnits, currency, { ...options, isAlwaysVisible: true });
  return { ...display, formatter: { ...formatter, formatMoney } };
}

function VersionFieldRow({ field: { label, text, isChanged } }: { field: VersionField }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = text ?? t('sync.records.none');
  if (!isChanged) return <FieldRow label={label} value={value} />;
  return (
    <FieldRow label={label}>
      <View accessible aria-label={t('sync.conflicts.changedTo', { value })} style={styles.highlight}>
        <Text variant="bodyStrong" color="warning">
          {value}
        </Text>
      </View>
    </FieldRow>
  );
}

export function VersionCard({ conflict, side, isDisabled, onChoose }: VersionCardProps): ReactElement {
  const styles = useStyles();
  const display = useRecordDisplay();
  const { t, formatter } = display;
  const { record, authorName, changedAt } = conflict[side];
  const cause = getConflictCause(conflict);
  const invalidFilePath = side === 'theirs' ? conflict.invalidFilePath : undefined;

  return (
    <Card gap="none" paddingHorizontal="none">
      <Row wraps justify="space-between" paddingHorizontal="lg">
        <Text variant="bodyStrong" role="heading">
          {t(`sync.conflicts.${side}`, { name: authorName })}
        </Text>
        <Text variant="secondary">{formatter.formatInstant(changedAt)}</Text>
      </Row>
      {listVersionFields(conflict, side, revealAmounts(display)).map((field, index) => (
        <Fragment key={field.key}>
          {index > 0 && <Divider isInset />}
          <VersionFieldRow field={field} />
        </Fragment>
      ))}
      {!record && (
        <ListRow
          tile={{ icon: invalidFilePath ? 'warning' : 'trash', color: HUES.pink }}
          title={t(invalidFilePath ? 'sync.conflicts.unreadable' : 'sync.conflicts.deleted')}
          subtitle={invalidFilePath ?? t('sync.conflicts.deletedHint')}
        />
      )}
      <Stack paddingHorizontal="lg" style={styles.choice}>
        <Button
          variant="tinted"
          label={t(`sync.conflicts.choices.${CHOICE_KEYS[cause][side]}`)}
          isDisabled={isDisabled || (side === 'mine' && cause === 'invalidFile')}
          onPress={() => onChoose(side)}
        />
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.md,
    backgroundColor: colors.warningTint,
  },
  choice: { marginTop: SPACING.xs },
}));
