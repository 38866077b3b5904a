import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../localization/getErrorMessage';

/** Returns a function that converts any thrown value to the user's text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(t, error), [t]);
}
