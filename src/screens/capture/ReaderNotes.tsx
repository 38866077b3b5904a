import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, ListRow, Row, RowCard } from '../../components';
import { findPhraseReader, listReaders } from '../../domain/capture/selectReader';
import type { ParsedFields } from '../../domain/drafts/draft';
import { useDisclosure } from '../../hooks/useDisclosure';
import { HUES } from '../../theme';
import { ReaderSetupSheet } from './ReaderSetupSheet';
import { useEntitlementCheck, useReaderAccess } from './useReaderAccess';

/** Says, before the user submits a phrase, whether it leaves the device. */
export function PhraseReaderNote({ parsed }: { parsed: ParsedFields | undefined }): ReactElement {
  const { t } = useTranslation();
  const access = useReaderAccess();
  const reader = parsed && findPhraseReader(access, parsed);
  return reader ? (
    <Footnote icon="sparkles-outline" text={t(`capture.type.sentTo.${reader}`)} />
  ) : (
    <Footnote icon="lock-closed-outline" text={t('capture.type.privacy')} />
  );
}

/** Says who will read a photo or a recording, and when. */
export function MediaReaderNote({ input }: { input: 'photo' | 'voice' }): ReactElement {
  const { t } = useTranslation();
  const access = useReaderAccess();
  const setupSheet = useDisclosure();
  useEntitlementCheck();
  const [reader] = listReaders(access, { input });
  if (reader) {
    return (
      <Row justify="center">
        {access.isOnline ? (
          <Footnote icon="sparkles-outline" text={t(`capture.readers.readBy.${reader}`)} />
        ) : (
          <Footnote icon="cloud-offline-outline" tone="warning" text={t('capture.readers.offline')} />
        )}
      </Row>
    );
  }
  return (
    <>
      <RowCard>
        <ListRow
          tile={{ icon: 'sparkles', color: HUES.yellow }}
          title={t('capture.readers.setUp')}
          subtitle={t('capture.readers.untilSetUp')}
          hasChevron
          onPress={setupSheet.openSheet}
        />
      </RowCard>
      <ReaderSetupSheet {...setupSheet.sheetProps} />
    </>
  );
}
