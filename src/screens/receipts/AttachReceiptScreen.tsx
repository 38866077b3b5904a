import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components';
import { setReceipt } from '../../domain/capture/receipts';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { ReceiptCamera } from '../capture/camera/ReceiptCamera';

export function AttachReceiptScreen({ route }: ScreenProps<'AttachReceipt'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const showCommitToast = useCommitToast();

  async function attachReceipt(receipt: Uint8Array): Promise<void> {
    const commit = await setReceipt(services, { owner: route.params, receipt });
    closeScreen();
    if (commit) showCommitToast(t('capture.receipt.attached'), commit);
  }

  return (
    <Screen header={<Header title={t('capture.receipt.attach')} leading="close" />}>
      <ReceiptCamera onConfirm={attachReceipt} />
    </Screen>
  );
}
