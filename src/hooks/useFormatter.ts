import { useContext } from 'react';

import type { Formatter } from '../localization/createFormatter';
import { FormatterContext } from '../localization/LocalizationProvider';

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside LocalizationProvider');
  return formatter;
}
