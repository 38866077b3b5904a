import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, SwitchRow } from '../../components';
import { findGrantedConsent, type ReaderDescription } from '../../domain/capture/readerSettings';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { ConsentSheet } from './ConsentSheet';
import { READER_TILES } from './readerTiles';
import { useReaderAccess } from './useReaderAccess';

function ConsentRow({ consent }: { consent: ReaderDescription | undefined }): ReactElement {
  const { t } = useTranslation();
  const { readerSettings } = useServices();
  const consentSheet = useDisclosure();
  const withdraw = useAction(() => readerSettings.updateState({ consent: 'declined' }));
  const provider = consent?.providerName ?? t('common.appName');
  return (
    <>
      <SwitchRow
        tile={READER_TILES.hosted}
        label={t('capture.hosted.title')}
        description={consent ? t('capture.consent.provider.title', { provider }) : t('capture.hosted.nothingSent')}
        value={!!consent}
        onChange={(isEnabled) => (isEnabled ? consentSheet.openSheet() : withdraw.run())}
      />
      <Divider isInset />
      <ConsentSheet {...consentSheet.sheetProps} />
    </>
  );
}

/** The own agent's row, under the consent switch of a user who has hosted reading or once agreed to it. */
export function AgentSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useReaderAccess();
  const consent = findGrantedConsent(access);
  return (
    <>
      {(access.isEntitled || consent) && <ConsentRow consent={consent} />}
      <ListRow
        tile={READER_TILES.agent}
        title={t('capture.agent.title')}
        subtitle={access.agent ? new URL(access.agent.endpoint).host : t('capture.agent.notSetUp')}
        hasChevron
        onPress={() => navigation.navigate('OwnAgent')}
      />
    </>
  );
}
