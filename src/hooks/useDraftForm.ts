import { useEffect, useState } from 'react';

import type { Draft } from '../domain/drafts/draft';
import { getDraftFormValues } from '../domain/drafts/getDraftFormValues';
import { buildDraft, saveDraftEdits } from '../domain/drafts/manageDrafts';
import { isSameValue } from '../domain/records/userFields';
import type { TransactionFormValues } from '../domain/transactions/transactionForm';
import { useFormatter } from './useFormatter';
import { useObservable } from './useObservable';
import { useQuery } from './useQuery';
import { useServices } from './useServices';
import { type TransactionForm, useTransactionForm } from './useTransactionForm';

/** Returns the stored draft, or its last version while it is not stored yet or no longer. */
function useLatestDraft(initialDraft: Draft | undefined): Draft {
  const services = useServices();
  const [draft, setDraft] = useState(() => initialDraft ?? buildDraft(services, { input: 'manual' }));
  const storedDraft = useObservable(services.drafts).drafts.find(({ id }) => id === draft.id);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
  return storedDraft ?? draft;
}

/** Stores each of the user's edits in the draft, and lets readers and suggestions fill the fields not yet edited. */
export function useDraftForm(initialDraft: Draft | undefined): { draft: Draft; form: TransactionForm } {
  const services = useServices();
  const { decimalMark } = useFormatter();
  const draft = useLatestDraft(initialDraft);
  const draftValues = useQuery(getDraftFormValues, { draft, decimalMark });
  const form = useTransactionForm(draftValues);
  const { getValues, setValue, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          // `setValue` reports no type, so only the user's changes count as edits.
          if (type !== 'change' || !name) return;
          saveDraftEdits(services, { draft, edits: { [name]: values[name as keyof TransactionFormValues] } });
        },
      }),
    [draft, services, subscribe],
  );

  useEffect(() => {
    for (const name of Object.keys(draftValues) as (keyof TransactionFormValues)[]) {
      if (name in draft.edits || isSameValue(getValues(name), draftValues[name])) continue;
      setValue(name, draftValues[name], { shouldValidate: true });
    }
  }, [draft.edits, draftValues, getValues, setValue]);

  return { draft, form };
}
