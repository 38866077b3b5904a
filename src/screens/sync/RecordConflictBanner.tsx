import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import type { RecordKind } from '../../domain/records/schemas';
import { useConflicts } from './conflicts/useConflicts';

export function RecordConflictBanner({ kind, id }: { kind: RecordKind; id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasConflict = useConflicts().some((conflict) => conflict.kind === kind && conflict.id === id);
  if (!hasConflict) return null;
  return (
    <Banner
      icon="git-compare"
      message={t('sync.conflicts.recordBanner')}
      action={{ label: t('sync.conflicts.open'), onPress: () => navigation.navigate('Conflicts', { id }) }}
    />
  );
}
