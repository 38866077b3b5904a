import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Footnote, ListRow, RowCard, Spinner } from '../../components';
import { requeueDraft } from '../../domain/capture/draftQueue';
import { findReadBlocker, listReaders } from '../../domain/capture/selectReader';
import type { Draft } from '../../domain/drafts/draft';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { translateErrorCode } from '../../localization/getErrorMessage';
import { ConsentSheet } from '../capture/ConsentSheet';
import { ReaderSetupSheet } from '../capture/ReaderSetupSheet';
import { READER_TILES } from '../capture/readerTiles';
import { useEntitlementCheck, useReaderAccess } from '../capture/useReaderAccess';

function NoReaderBanner(): ReactElement {
  const { t } = useTranslation();
  const setupSheet = useDisclosure();
  useEntitlementCheck();
  return (
    <>
      <Banner
        tone="accent"
        icon="sparkles"
        title={t('capture.status.noReader.title')}
        message={t('capture.status.noReader.message')}
        action={{ label: t('capture.readers.setUp'), onPress: setupSheet.openSheet }}
      />
      <ReaderSetupSheet {...setupSheet.sheetProps} />
    </>
  );
}

/** A typed phrase is already partly filled in, so its question does not cover the form. */
function ConsentBanner({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(draft.input !== 'text');
  return (
    <>
      <Banner
        tone="accent"
        icon="shield-checkmark"
        title={t('capture.status.consent.title')}
        message={t('capture.status.consent.message')}
        action={{ label: t('capture.status.consent.action'), onPress: () => setIsSheetOpen(true) }}
      />
      <ConsentSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function ErrorBanner({ draft: { id, status }, cause }: { draft: Draft; cause: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const hasFailed = status === 'failed';
  return (
    <Banner
      tone={hasFailed ? 'negative' : 'warning'}
      icon={hasFailed ? 'alert-circle' : 'time'}
      title={t(hasFailed ? 'capture.status.failed' : 'capture.status.delayed')}
      message={t('capture.status.cause', { cause })}
      action={{ label: t('common.actions.retry'), onPress: () => requeueDraft(services, { id }) }}
    />
  );
}

/** Says why `draft` has not been read yet, and what the user can do about it. */
export function DraftStatusBanner({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const access = useReaderAccess();
  const { id, status, error } = draft;
  if (status === 'ready') return null;

  const [reader, otherReader] = listReaders(access, draft);
  if (!reader) return <NoReaderBanner />;
  if (status === 'reading') {
    return (
      <RowCard>
        <ListRow
          tile={READER_TILES[reader]}
          title={t('capture.status.reading.title')}
          subtitle={t('capture.status.reading.message')}
          trailing={<Spinner />}
        />
      </RowCard>
    );
  }

  const blocker = status === 'queued' ? findReadBlocker(access, draft) : undefined;
  if (blocker === 'offline') {
    return (
      <Banner
        icon="cloud-offline"
        title={t('capture.status.offline.title')}
        message={t('capture.status.offline.message')}
      />
    );
  }
  if (!blocker && !error) return <Footnote icon="time-outline" text={t('capture.status.next')} />;
  return (
    <>
      {error ? (
        <ErrorBanner draft={draft} cause={translateErrorCode(t, error.code, error.details)} />
      ) : (
        <ConsentBanner draft={draft} />
      )}
      {otherReader && (
        <Button
          variant="tinted"
          label={t(`capture.status.useReader.${otherReader}`)}
          onPress={() => requeueDraft(services, { id, reader: otherReader })}
        />
      )}
    </>
  );
}
