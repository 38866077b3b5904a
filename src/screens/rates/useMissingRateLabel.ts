import { useTranslation } from 'react-i18next';

export function useMissingRateLabel(): (amount: { currency: string; date: string }) => string {
  const { t } = useTranslation();
  return () => t('rates.pending');
}
