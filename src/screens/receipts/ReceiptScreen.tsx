import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorState,
  FixedScreen,
  Header,
  IconButton,
  ProgressView,
  Text,
} from '../../components';
import { setReceipt } from '../../domain/capture/receipts';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { type ReceiptState, useReceipt } from './useReceipt';
import { ZoomableReceipt } from './ZoomableReceipt';

function ReceiptContent({ receipt }: { receipt: ReceiptState }): ReactElement {
  const { t } = useTranslation();
  switch (receipt.status) {
    case 'none':
      return <EmptyState icon="receipt" title={t('capture.receipt.none')} />;
    case 'loading':
      return <ProgressView title={t('capture.receipt.statuses.loading')} />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline"
          title={t('capture.receipt.offline.title')}
          message={t('capture.receipt.offline.message')}
        />
      );
    case 'failed':
      return <ErrorState error={receipt.error} onRetry={receipt.retryLoad} />;
    case 'loaded':
      return (
        <>
          <ZoomableReceipt uri={receipt.uri} />
          <Text variant="secondary" align="center">
            {t('capture.receipt.zoomHint')}
          </Text>
        </>
      );
  }
}

export function ReceiptScreen({ navigation, route: { params: owner } }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const showCommitToast = useCommitToast();
  const receipt = useReceipt(owner);
  const removeSheet = useDisclosure();
  const hasReceipt = receipt.status !== 'none';

  async function removeReceipt(): Promise<void> {
    const commit = await setReceipt(services, { owner, receipt: undefined });
    closeScreen();
    if (commit) showCommitToast(t('capture.receipt.remove.done'), commit);
  }

  const header = (
    <Header title={t('capture.receipt.title')}>
      {hasReceipt && (
        <IconButton
          icon="trash-outline"
          color="negative"
          label={t('capture.receipt.remove.action')}
          onPress={removeSheet.openSheet}
        />
      )}
    </Header>
  );
  const footer = (
    <Button
      variant="tinted"
      icon="camera-outline"
      label={t(hasReceipt ? 'capture.receipt.replace' : 'capture.receipt.attach')}
      onPress={() => navigation.navigate('AttachReceipt', owner)}
    />
  );
  return (
    <FixedScreen header={header} footer={footer}>
      <ReceiptContent receipt={receipt} />
      <ConfirmSheet
        {...removeSheet.sheetProps}
        title={t('capture.receipt.remove.title')}
        message={t('draft' in owner ? 'capture.receipt.remove.fromDraft' : 'capture.receipt.remove.fromTransaction')}
        confirmLabel={t('capture.receipt.remove.action')}
        isDestructive
        onConfirm={removeReceipt}
      />
    </FixedScreen>
  );
}
