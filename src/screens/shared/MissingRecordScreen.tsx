import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '../../components';
import { useCloseScreen } from '../../hooks/useCloseScreen';

/** Replaces the screen of a record that has been deleted, as by a sync. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<Header title="" />}>
      <EmptyState
        icon="trash"
        title={t('ledger.missing.title')}
        message={t('ledger.missing.message')}
        action={{ label: t('common.actions.done'), onPress: closeScreen }}
      />
    </Screen>
  );
}
