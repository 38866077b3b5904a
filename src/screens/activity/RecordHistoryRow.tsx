import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components';
import type { RecordKind } from '../../domain/records/schemas';

export function RecordHistoryRow({ kind, id }: { kind: RecordKind; id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FieldRow
      icon="time-outline"
      label={t('activity.history')}
      onPress={() => navigation.navigate('RecordHistory', { kind, id })}
    />
  );
}
