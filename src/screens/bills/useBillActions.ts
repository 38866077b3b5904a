import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '../../components';
import { skipBill } from '../../domain/bills/editBills';
import { getPaymentDraft } from '../../domain/bills/getPaymentDraft';
import { getNextDueDate } from '../../domain/bills/recurrence';
import type { Bill } from '../../domain/records/schemas';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';

/** A skip commits faster than a double tap, whose second tap would then skip the next occurrence too. */
const DOUBLE_TAP_INTERVAL_MS = 700;

export function useBillActions(bill: Bill): { payAction: LabeledAction; skipAction: LabeledAction } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { decimalMark, formatDate } = useFormatter();
  const showCommitToast = useCommitToast();
  const lastSkipTimeRef = useRef(0);

  const skip = useAction(async () => {
    const time = services.clock.getNow().getTime();
    if (Math.abs(time - lastSkipTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastSkipTimeRef.current = time;

    const nextDueDate = getNextDueDate(bill);
    const message = nextDueDate
      ? t('bills.skip.doneUntil', { date: formatDate(nextDueDate, 'short') })
      : t('bills.skip.done');
    showCommitToast(message, await skipBill(services, bill));
  });

  function openPaymentDraft(): void {
    navigation.navigate('DraftReview', { draft: getPaymentDraft(services, { bill, decimalMark }) });
  }

  return {
    payAction: { label: t('bills.pay.action'), onPress: openPaymentDraft },
    skipAction: { label: t('bills.skip.action'), onPress: skip.run },
  };
}
