import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Footnote, Header, RowCard, Screen } from '../../components';
import { EXPIRY_DAY_COUNT } from '../../domain/drafts/manageDrafts';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { DraftRow } from './DraftRow';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { drafts } = useObservable(useServices().drafts);
  return (
    <Screen header={<Header title={t('capture.drafts.title')} />}>
      {drafts.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="positive"
          title={t('capture.drafts.empty.title')}
          message={t('capture.drafts.empty.message')}
          action={{ label: t('common.actions.done'), onPress: closeScreen }}
        />
      ) : (
        <>
          <RowCard>
            {drafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} onPress={() => navigation.navigate('DraftReview', { draft })} />
            ))}
          </RowCard>
          <Footnote icon="time-outline" text={t('capture.drafts.expiryNote', { dayCount: EXPIRY_DAY_COUNT })} />
        </>
      )}
    </Screen>
  );
}
