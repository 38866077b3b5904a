import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, Sheet, Text } from '../../components';
import { type Disclosure, useDisclosure } from '../../hooks/useDisclosure';
import { ConsentSheet } from './ConsentSheet';
import { READER_TILES } from './readerTiles';
import { useReaderAccess } from './useReaderAccess';

export function ReaderSetupSheet({ isOpen, onClose }: Disclosure['sheetProps']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEntitled } = useReaderAccess();
  const consentSheet = useDisclosure();

  function chooseHostedReading(): void {
    onClose();
    if (isEntitled) consentSheet.openSheet();
    else navigation.navigate('Plan');
  }

  function chooseOwnAgent(): void {
    onClose();
    navigation.navigate('OwnAgent');
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={t('capture.readers.setUp')} onClose={onClose}>
        <Text color="secondaryText">{t('capture.readers.introduction')}</Text>
        <RowCard>
          <ListRow
            tile={READER_TILES.hosted}
            title={t('capture.hosted.title')}
            subtitle={t(isEntitled ? 'capture.hosted.turnedOff' : 'capture.hosted.summary')}
            hasChevron
            onPress={chooseHostedReading}
          />
          <ListRow
            tile={READER_TILES.agent}
            title={t('capture.agent.title')}
            subtitle={t('capture.agent.summary')}
            hasChevron
            onPress={chooseOwnAgent}
          />
        </RowCard>
      </Sheet>
      <ConsentSheet {...consentSheet.sheetProps} />
    </>
  );
}
