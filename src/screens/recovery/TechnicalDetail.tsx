import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../components';
import { getTechnicalMessage } from '../../domain/errors';

export function TechnicalDetail({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <Text variant="label">{t('recovery.technicalDetail')}</Text>
      <Text variant="secondary" selectable>
        {getTechnicalMessage(error)}
      </Text>
    </Card>
  );
}
