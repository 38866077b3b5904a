import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { type Lookups, useLookups } from '../../hooks/useLookups';
import type { Formatter } from '../../localization/createFormatter';

/** What the functions of this directory need to turn a record into text. */
export interface RecordDisplay {
  t: TFunction;
  formatter: Formatter;
  lookups: Lookups;
}

export function useRecordDisplay(): RecordDisplay {
  return { t: useTranslation().t, formatter: useFormatter(), lookups: useLookups() };
}
