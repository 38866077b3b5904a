import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Footnote,
  Header,
  type IconName,
  Illustration,
  RowCard,
  Screen,
  ScreenIntroduction,
} from '../../../components';
import type { ConnectionPreview } from '../../../domain/sync/connection';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { RemoteRow } from '../RemoteRow';
import { LedgerComparison } from './LedgerComparison';

/** What completing the connection does. */
type Outcome = 'create' | 'upload' | 'createBranch' | 'join' | 'merge';

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  create: 'add',
  upload: 'cloud-upload',
  createBranch: 'git-branch',
  join: 'cloud-download',
  merge: 'git-merge',
};

interface ConnectionPreviewStepProps {
  preview: ConnectionPreview;
  onBack(): void;
  onChangeBranch(branch: string): unknown;
  onConfirm(): unknown;
}

function getOutcome({ content, localLedger }: ConnectionPreview): Outcome {
  if (content === 'missingBranch') return 'createBranch';
  if (content === 'ledger') return localLedger ? 'merge' : 'join';
  return localLedger ? 'upload' : 'create';
}

export function ConnectionPreviewStep(props: ConnectionPreviewStepProps): ReactElement {
  const { preview, onBack, onChangeBranch, onConfirm } = props;
  const { t } = useTranslation();
  useAndroidBackButton(onBack);
  const { remote, defaultBranch, hasDifferentHomeCurrency, unrelatedFileCount } = preview;
  const outcome = getOutcome(preview);
  const branches = { branch: remote.branch, defaultBranch };
  const currencies = { remote: preview.remoteLedger?.homeCurrency, local: preview.localLedger?.homeCurrency };
  const confirmLabel = hasDifferentHomeCurrency
    ? t('sync.preview.currency.action', currencies)
    : t(`sync.preview.outcomes.${outcome}.action`, branches);

  const footer =
    outcome === 'createBranch' && defaultBranch ? (
      <>
        <Button label={t('sync.preview.useDefaultBranch', branches)} onPress={() => onChangeBranch(defaultBranch)} />
        <Button variant="tinted" label={confirmLabel} onPress={onConfirm} />
      </>
    ) : (
      <Button label={confirmLabel} onPress={onConfirm} />
    );
  return (
    <Screen header={<Header title={t('sync.connect.title')} onLeadingPress={onBack} />} footer={footer}>
      <ScreenIntroduction
        graphic={!hasDifferentHomeCurrency && <Illustration icon={OUTCOME_ICONS[outcome]} />}
        title={t(`sync.preview.outcomes.${outcome}.title`, branches)}
        message={t(`sync.preview.outcomes.${outcome}.message`, branches)}
      />
      {hasDifferentHomeCurrency && (
        <Banner
          icon="swap-horizontal"
          title={t('sync.preview.currency.title', currencies)}
          message={t('sync.preview.currency.message', currencies)}
          action={{ label: t('sync.preview.currency.decline', currencies), onPress: onBack }}
        />
      )}
      <RowCard>
        <RemoteRow remote={remote} />
      </RowCard>
      <LedgerComparison preview={preview} />
      {unrelatedFileCount > 0 && (
        <Footnote icon="documents-outline" text={t('sync.preview.unrelatedFiles', { count: unrelatedFileCount })} />
      )}
      <Footnote icon="lock-closed" tone="positive" text={t('sync.preview.verified')} />
    </Screen>
  );
}
