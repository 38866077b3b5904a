import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../../components';
import type { ParsedFields } from '../../domain/drafts/draft';
import { getDraftFormValues } from '../../domain/drafts/getDraftFormValues';
import { toMinorUnits } from '../../domain/money/amounts';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';

/** Shows, as the user types, what the draft will hold. */
export function PhraseChips({ parsed }: { parsed: ParsedFields }): ReactElement {
  const { t } = useTranslation();
  const { decimalMark, formatDate, formatMoney, today } = useFormatter();
  const { getCategoryLabel } = useLookups();
  const draft = { parsed, edits: {}, captureDate: today };
  const { type, currency, payee, date, categoryId } = useQuery(getDraftFormValues, { draft, decimalMark });
  const amount =
    parsed.amount &&
    formatMoney(toMinorUnits(parsed.amount, currency), currency, { sign: 'always', isAlwaysVisible: true });

  return (
    <Row wraps>
      {!!amount && <Chip tone="accent" icon="cash-outline" label={amount} />}
      {type === 'refund' && (
        <Chip tone="accent" icon="return-down-back-outline" label={t('transactions.types.refund')} />
      )}
      {!!payee && <Chip tone="accent" icon="storefront-outline" label={payee} />}
      <Chip tone="accent" icon="calendar-outline" label={formatDate(date, 'weekday')} />
      {!!categoryId && <Chip tone="accent" icon="pricetag-outline" label={getCategoryLabel(categoryId).name} />}
    </Row>
  );
}
