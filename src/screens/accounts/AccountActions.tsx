import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '../../components';
import {
  canArchiveAccount,
  deleteAccount,
  hasTransactions,
  setAccountArchived,
} from '../../domain/accounts/editAccounts';
import type { Account } from '../../domain/records/schemas';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';
import { RecordHistoryRow } from '../activity/RecordHistoryRow';
import { DeleteRecordRow } from '../shared/DeleteRecordRow';

interface AccountActionsProps {
  account: Account;
  /** Also called after unarchiving. */
  onArchived(): void;
  onDeleted(): void;
}

export function AccountActions({ account, onArchived, onDeleted }: AccountActionsProps): ReactElement {
  const { id, archived } = account;
  const { t } = useTranslation();
  const services = useServices();
  const showCommitToast = useCommitToast();
  const isUsed = useQuery(hasTransactions, id);
  const isArchiveBlocked = !useQuery(canArchiveAccount, account) && !archived;
  const action = archived ? 'unarchive' : 'archive';

  const toggleArchived = useAction(async () => {
    showCommitToast(t(`accounts.${action}.done`), await setAccountArchived(services, { id, archived: !archived }));
    onArchived();
  });

  async function confirmDeletion(): Promise<void> {
    showCommitToast(t('accounts.delete.done'), await deleteAccount(services, id));
    onDeleted();
  }

  return (
    <>
      <RowCard>
        <ListRow
          tile={{ icon: 'archive', color: isArchiveBlocked ? HUES.grey : HUES.yellow }}
          title={t(`accounts.${action}.title`)}
          subtitle={t(isArchiveBlocked ? 'accounts.errors.balanceNotZero' : `accounts.${action}.hint`)}
          lineCount={4}
          onPress={isArchiveBlocked ? undefined : toggleArchived.run}
        />
        {!isUsed && (
          <DeleteRecordRow
            label={t('accounts.delete.action')}
            confirmTitle={t('accounts.delete.title')}
            confirmMessage={t('accounts.delete.message')}
            onConfirm={confirmDeletion}
          />
        )}
      </RowCard>
      <RowCard>
        <RecordHistoryRow kind="account" id={id} />
      </RowCard>
    </>
  );
}
