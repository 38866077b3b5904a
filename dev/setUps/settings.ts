import { getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import { fileDraft } from '../../src/domain/drafts/fileDraft';
import { buildDraft } from '../../src/domain/drafts/manageDrafts';
import { AppError } from '../../src/domain/errors';
import { getRecord } from '../../src/domain/ledger/changes';
import { deleteTransaction, updateTransaction } from '../../src/domain/transactions/editTransactions';
import type { SetUpContext } from '../browser/pageApi';
import { getSampleId } from '../sampleLedger/generateTransactions';

/** Adds two transactions as this phone's user, then edits one and deletes the other as Sam. */
export async function addActivity({ services }: SetUpContext): Promise<void> {
  const { ledger, preferences, today } = services;
  const fields = { date: today.getState().date, amount: '-42.00', currency: 'GBP', accountId: getSampleId('visa') };
  const [editedDraft, deletedDraft] = [
    buildDraft(services, { input: 'text' }),
    buildDraft(services, { input: 'text' }),
  ];
  await fileDraft(services, {
    draft: editedDraft,
    fields: { ...fields, payee: 'Garden Centre', categoryId: getDefaultCategoryId('home') },
  });
  await fileDraft(services, {
    draft: deletedDraft,
    fields: { ...fields, payee: 'Parking', categoryId: getDefaultCategoryId('transport') },
  });

  await preferences.updateState({ authorName: 'Sam' });
  const original = getRecord(ledger, 'transaction', editedDraft.id);
  await updateTransaction(services, {
    original,
    fields: { ...original, amount: '-24.00', categoryId: getDefaultCategoryId('gifts') },
  });
  await deleteTransaction(services, deletedDraft.id);
  await preferences.updateState({ authorName: '' });
}

export async function lockApp({ fakes, services }: SetUpContext): Promise<void> {
  fakes.deviceLock.setAuthenticationResult(false);
  await services.preferences.updateState({ isLockEnabled: true, lockTimeoutSeconds: 0 });
  await new Promise(requestAnimationFrame);
  fakes.lifecycle.setStatus('background');
  fakes.lifecycle.setStatus('active');
}

/** Fails a save as an unreadable object would. */
export async function reportDamage({ services }: SetUpContext): Promise<void> {
  const error = new AppError('ledger.damaged', { objectId: '9f2c41d7', cause: 'The object is missing' });
  await Promise.allSettled([services.ledger.commitChanges(() => Promise.reject(error))]);
}
