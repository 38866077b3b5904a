import type { PickerOption } from '../../components';
import type { Account } from '../../domain/records/schemas';
import { useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';

export const ACCOUNT_TILES = {
  cash: { icon: 'cash', color: HUES.green },
  bank: { icon: 'business', color: HUES.blue },
  card: { icon: 'card', color: HUES.pink },
  savings: { icon: 'umbrella', color: HUES.purple },
};

export function toAccountOption({ id, name, type, currency }: Account): PickerOption<string> {
  return { value: id, label: name, detail: currency, tile: ACCOUNT_TILES[type] };
}

/** Lists the open accounts, and the selected one even if it is archived or missing from the ledger. */
export function useAccountOptions(selectedId?: string): PickerOption<string>[] {
  const { accounts, findAccount, getAccountName } = useLookups();
  const options = accounts.filter(({ id, archived }) => !archived || id === selectedId).map(toAccountOption);
  return selectedId && !findAccount(selectedId)
    ? [...options, { value: selectedId, label: getAccountName(selectedId), tile: { icon: 'help' } }]
    : options;
}
