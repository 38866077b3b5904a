import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Footnote, ListRow, RowCard, Sheet, SkeletonRows } from '../../components';
import type { ReaderDescription, ReaderSettings } from '../../domain/capture/readerSettings';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';
import { READER_TILES } from './readerTiles';

function ConsentTerms({ description }: { description: ReaderDescription }): ReactElement {
  const { t } = useTranslation();
  const { providerName: provider, retentionDays } = description;
  return (
    <RowCard>
      <ListRow
        tile={READER_TILES.hosted}
        title={provider ? t('capture.consent.provider.title', { provider }) : t('capture.consent.server.title')}
        subtitle={provider ? t('capture.consent.provider.message', { provider }) : t('capture.consent.server.message')}
        lineCount={0}
      />
      <ListRow
        tile={{ icon: 'paper-plane', color: HUES.blue }}
        title={t('capture.consent.sent.title')}
        subtitle={t('capture.consent.sent.message')}
        lineCount={0}
      />
      <ListRow
        tile={{ icon: 'shield-checkmark', color: HUES.green }}
        title={t('capture.consent.retention.title')}
        subtitle={
          provider && retentionDays > 0
            ? t('capture.consent.retention.limited', { provider, count: retentionDays })
            : t('capture.consent.retention.none')
        }
        lineCount={0}
      />
    </RowCard>
  );
}

function OpenConsentSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { hostedReader, network, readerSettings } = useServices();
  const { isOnline } = useObservable(network);
  const { value: description, error, reloadValue } = useAsyncValue(hostedReader.fetchDescription, String(isOnline));
  const answer = useAction(async (consent: ReaderSettings['consent']) => {
    await readerSettings.updateState({ consent });
    onClose();
  });

  const footer = (
    <>
      <Button label={t('capture.consent.allow')} isDisabled={!description} onPress={() => answer.run(description)} />
      <Button variant="plain" label={t('capture.consent.decline')} onPress={() => answer.run('declined')} />
    </>
  );
  return (
    <Sheet isOpen title={t('capture.consent.title')} footer={footer} onClose={onClose}>
      {description && <ConsentTerms description={description} />}
      {!description && (error ? <ErrorState error={error} onRetry={reloadValue} /> : <SkeletonRows rowCount={3} />)}
      <Footnote text={t('capture.consent.withdrawal')} />
    </Sheet>
  );
}

/** Asks for consent to hosted reading. It can be given only once the server has named who reads. */
export function ConsentSheet({ isOpen, onClose }: Disclosure['sheetProps']): ReactElement | null {
  return isOpen ? <OpenConsentSheet onClose={onClose} /> : null;
}
