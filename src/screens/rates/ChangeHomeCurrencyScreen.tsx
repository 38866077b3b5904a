import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Header, ProgressView, Screen } from '../../components';
import { changeHomeCurrency, previewHomeCurrency } from '../../domain/rates/changeHomeCurrency';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routeParams';
import { HomeCurrencyPreviewCards } from './HomeCurrencyPreviewCards';

export function ChangeHomeCurrencyScreen({ route }: ScreenProps<'ChangeHomeCurrency'>): ReactElement {
  const { currency } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const showToast = useToast();
  const { value: preview, error, reloadValue } = useAsyncValue(() => previewHomeCurrency(services, currency), currency);
  const change = useProgressAction(async (onProgress) => {
    await changeHomeCurrency(services, currency, onProgress);
    closeScreen();
    showToast({ message: t('rates.home.changed', { currency }) });
  });

  function renderContent(): ReactElement {
    if (change.isRunning)
      return <ProgressView title={t('rates.home.converting', { currency })} fraction={change.fraction ?? 0} />;
    if (error) return <ErrorState error={error} title={t('rates.home.failed')} onRetry={reloadValue} />;
    return preview ? (
      <HomeCurrencyPreviewCards currency={currency} preview={preview} />
    ) : (
      <ProgressView title={t('rates.home.downloading')} />
    );
  }

  return (
    <Screen
      header={<Header title={t('rates.home.title')} leading={change.isRunning ? 'none' : 'close'} />}
      footer={
        preview && !change.isRunning && <Button label={t('rates.home.confirm', { currency })} onPress={change.run} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
