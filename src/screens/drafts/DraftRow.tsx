import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import type { Draft } from '../../domain/drafts/draft';
import { getDraftFormValues } from '../../domain/drafts/getDraftFormValues';
import { countDaysUntilExpiry, EXPIRY_WARNING_DAY_COUNT } from '../../domain/drafts/manageDrafts';
import { readMinorUnits } from '../../domain/money/parseAmount';
import { isOutflow } from '../../domain/transactions/transactionForm';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';

const INPUT_TILES = {
  manual: { icon: 'create', color: HUES.grey },
  photo: { icon: 'camera', color: HUES.blue },
  text: { icon: 'chatbox-ellipses', color: HUES.teal },
  voice: { icon: 'mic', color: HUES.purple },
};
const STATUS_TONES = { queued: 'warning', reading: 'accent', ready: 'positive', failed: 'negative' } as const;

export function DraftRow({ draft, onPress }: { draft: Draft; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { decimalMark, formatInstant, formatMoney } = useFormatter();
  const { amount, currency, payee, type } = useQuery(getDraftFormValues, { draft, decimalMark });
  const { minorUnits } = readMinorUnits(amount, currency, decimalMark);
  const phrase = usePreferences().areAmountsHidden ? undefined : draft.rawText;
  const remainingDayCount = countDaysUntilExpiry(draft, clock.getNow());
  const isExpiring = remainingDayCount <= EXPIRY_WARNING_DAY_COUNT;

  return (
    <ListRow
      tile={INPUT_TILES[draft.input]}
      title={payee || phrase || t(`capture.drafts.inputs.${draft.input}`)}
      subtitle={
        isExpiring
          ? t('capture.drafts.expiresIn', { count: Math.max(1, remainingDayCount) })
          : formatInstant(draft.createdAt)
      }
      value={
        minorUnits ? formatMoney(isOutflow(type) ? -minorUnits : minorUnits, currency, { sign: 'always' }) : undefined
      }
      badge={{ label: t(`capture.drafts.statuses.${draft.status}`), tone: STATUS_TONES[draft.status] }}
      onPress={onPress}
    />
  );
}
