import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyPicker, ListRow } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';

export function HomeCurrencySettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts, homeCurrency } = useLookups();
  const { openSheet, sheetProps } = useDisclosure();

  function selectCurrency(currency: string): void {
    if (currency !== homeCurrency) navigation.navigate('ChangeHomeCurrency', { currency });
  }

  return (
    <>
      <ListRow
        tile={{ icon: 'cash', color: HUES.green }}
        title={t('rates.home.title')}
        subtitle={homeCurrency}
        hasChevron
        onPress={openSheet}
      />
      <CurrencyPicker
        {...sheetProps}
        title={t('rates.home.title')}
        value={homeCurrency}
        suggestedCurrencies={[homeCurrency, ...accounts.map(({ currency }) => currency)]}
        onSelect={selectCurrency}
      />
    </>
  );
}
