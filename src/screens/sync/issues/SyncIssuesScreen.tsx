import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Header, ListScreen, Row, Screen, Stack, Text, Tile } from '../../../components';
import type { InvalidFile } from '../../../domain/ledger/ledger';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { createThemedStyles, HUES, RADII, SPACING } from '../../../theme';
import { useSyncAction } from '../useSyncAction';
import { getRemedy } from './getRemedy';
import { useInvalidFiles } from './useInvalidFiles';

function FileDetail({ label, value }: { label: string; value: string | undefined }): ReactElement | null {
  if (value === undefined) return null;
  return (
    <Stack gap="none">
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Stack>
  );
}

function InvalidFileCard({ file }: { file: InvalidFile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useFormatter();
  const { path, reason, field, value } = file;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Tile icon="warning" color={HUES.yellow} />
        <Text variant="bodyStrong" role="heading">
          {t(`sync.issues.causes.${reason}.title`)}
        </Text>
      </Row>
      <Stack gap="sm" padding="md" style={styles.details}>
        <FileDetail label={t('sync.issues.path')} value={path} />
        <FileDetail label={t('sync.issues.field')} value={field} />
        {reason === 'tooLarge' ? (
          <FileDetail label={t('sync.issues.byteCount')} value={value && formatCount(Number(value))} />
        ) : (
          <FileDetail label={t('sync.issues.value')} value={value} />
        )}
      </Stack>
      <Text color="secondaryText">{getRemedy(file, t)}</Text>
    </Card>
  );
}

export function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const { remote } = useSyncStatus();
  const files = useInvalidFiles();
  const check = useSyncAction();
  const header = <Header title={t('sync.issues.title')} />;

  if (files.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark"
          tone="positive"
          title={t('sync.issues.none.title')}
          message={t('sync.issues.none.message')}
        />
      </Screen>
    );
  }

  const introduction = (
    <Stack gap="xs" paddingHorizontal="xs">
      <Text variant="section">{t('sync.issues.count', { count: files.length })}</Text>
      <Text color="secondaryText">{t(remote ? 'sync.issues.introduction' : 'sync.issues.localIntroduction')}</Text>
    </Stack>
  );

  return (
    <ListScreen
      header={header}
      footer={remote && <Button label={t('sync.issues.check')} isLoading={check.isRunning} onPress={check.run} />}
      data={files}
      keyExtractor={({ path }) => path}
      renderItem={({ item }) => <InvalidFileCard file={item} />}
      ListHeaderComponent={introduction}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: SPACING.md },
  details: { borderRadius: RADII.sm, backgroundColor: colors.page },
}));
