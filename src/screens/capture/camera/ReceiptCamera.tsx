import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Text } from '../../../components';
import { encodeReceipt, toJpegDataUri } from '../../../domain/capture/encodeReceipt';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { ZoomableReceipt } from '../../receipts/ZoomableReceipt';
import { PermissionGate } from '../PermissionGate';
import { Viewfinder } from './Viewfinder';

/** Gets a receipt from the camera or the gallery, and shows it as it will be stored before the user confirms it. */
export function ReceiptCamera({ onConfirm }: { onConfirm(receipt: Uint8Array): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [photo, setPhoto] = useState<{ receipt: Uint8Array; uri: string }>();
  const confirm = useAction(onConfirm);
  const acquire = useAction(async (getImageUri: () => Promise<string | undefined>) => {
    const imageUri = await getImageUri();
    if (!imageUri) return;
    const receipt = await encodeReceipt(services, imageUri);
    setPhoto({ receipt, uri: toJpegDataUri(receipt) });
  });
  const galleryAction = { label: t('capture.camera.gallery'), onPress: () => acquire.run(services.images.pickImage) };

  if (!photo) {
    return (
      <PermissionGate kind="camera" alternative={galleryAction}>
        <Viewfinder
          galleryAction={galleryAction}
          isBusy={acquire.isRunning}
          onShutterPress={(camera) => acquire.run(camera.takePhoto)}
        />
      </PermissionGate>
    );
  }
  return (
    <>
      <ZoomableReceipt uri={photo.uri} />
      <Text variant="secondary" align="center">
        {t('capture.camera.checkPhoto')}
      </Text>
      <Row align="stretch">
        <Button
          flex={1}
          variant="tinted"
          label={t('capture.camera.retake')}
          isDisabled={confirm.isRunning}
          onPress={() => setPhoto(undefined)}
        />
        <Button
          flex={1}
          label={t('capture.camera.usePhoto')}
          isLoading={confirm.isRunning}
          onPress={() => confirm.run(photo.receipt)}
        />
      </Row>
    </>
  );
}
