import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyList, FixedScreen, Header, Stack, Text } from '../../components';
import { initializeLedger } from '../../domain/ledger/initializeLedger';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const COMMON_CURRENCIES = ['GBP', 'EUR', 'USD'];

export function ChooseHomeCurrencyScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const start = useAction((currency: string) => initializeLedger(services, currency));
  const { currencyCode } = services.system.getLocale();

  return (
    <FixedScreen header={<Header title={t('onboarding.currency.title')} />}>
      <Stack paddingHorizontal="xl" paddingVertical="sm">
        <Text color="secondaryText" align="center">
          {t('onboarding.currency.message')}
        </Text>
      </Stack>
      <CurrencyList
        suggestedCurrencies={currencyCode ? [currencyCode, ...COMMON_CURRENCIES] : COMMON_CURRENCIES}
        onSelect={start.run}
      />
    </FixedScreen>
  );
}
