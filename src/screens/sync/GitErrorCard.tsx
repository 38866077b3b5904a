import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Stack, Text } from '../../components';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { findGitMessage } from '../../domain/sync/syncErrors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createThemedStyles, RADII } from '../../theme';

/** Shows a failure in plain words, above what git or the host said. */
export function GitErrorCard({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  const gitMessage = findGitMessage(error);
  useAnnouncement(message);
  return (
    <Card accessible role="alert" style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name="alert-circle" color="negative" />
        <Text variant="bodyStrong">{message}</Text>
      </Row>
      {!!gitMessage && (
        <Stack gap="none" padding="md" style={styles.gitMessage}>
          <Text variant="caption" color="secondaryText">
            {t('sync.gitError')}
          </Text>
          <Text variant="secondary" color="text" selectable>
            {gitMessage}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.negativeTint },
  gitMessage: { borderRadius: RADII.sm, backgroundColor: colors.card },
}));
