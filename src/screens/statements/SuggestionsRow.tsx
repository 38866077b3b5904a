import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, type ListRowProps, ListSheet } from '../../components';
import { toMinorUnits } from '../../domain/money/amounts';
import type { Suggestion, SuggestionKind } from '../../domain/statements/import/listSuggestions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';
import { toggleItem } from './toggleItem';

const TILES = {
  match: { icon: 'link', color: HUES.orange },
  transfer: { icon: 'swap-horizontal', color: HUES.purple },
};

export interface SuggestionSelection {
  acceptedKeys: ReadonlySet<string>;
  onChange(acceptedKeys: ReadonlySet<string>): void;
}

interface SuggestionsRowProps extends SuggestionSelection {
  kind: SuggestionKind;
  suggestions: Suggestion[];
}

export function SuggestionsRow({ kind, suggestions, acceptedKeys, onChange }: SuggestionsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { getAccountName } = useLookups();
  const { openSheet, sheetProps } = useDisclosure();
  const keys = new Set(suggestions.map(({ key }) => key));
  const otherAcceptedKeys = [...acceptedKeys].filter((key) => !keys.has(key));
  const selectedCount = acceptedKeys.size - otherAcceptedKeys.length;
  const areAllSelected = selectedCount === keys.size;
  const title = t(`statements.suggestions.${kind}.title`, { count: keys.size });

  function getRowProps({ key, row, entry }: Suggestion): ListRowProps {
    const { amount, currency, date, payee } = row.transaction;
    return {
      title: payee || t('statements.rows.noPayee'),
      subtitle: t(`statements.suggestions.${kind}.entry`, {
        account: getAccountName(entry.accountId),
        date: formatDate(entry.date, 'short'),
        payee: entry.payee || t(`transactions.types.${entry.type}`),
      }),
      lineCount: 3,
      value: formatMoney(toMinorUnits(amount, currency), currency, { sign: 'always' }),
      subvalue: formatDate(date, 'short'),
      selection: { role: 'checkbox', isChecked: acceptedKeys.has(key) },
      onPress: () => onChange(toggleItem(acceptedKeys, key)),
    };
  }

  const footer = (
    <>
      <Button label={t('common.actions.done')} onPress={sheetProps.onClose} />
      {keys.size > 1 && (
        <Button
          variant="plain"
          label={t(areAllSelected ? 'statements.suggestions.selectNone' : 'statements.suggestions.selectAll')}
          onPress={() => onChange(new Set([...otherAcceptedKeys, ...(areAllSelected ? [] : keys)]))}
        />
      )}
    </>
  );
  return (
    <>
      <ListRow
        hasChevron
        tile={TILES[kind]}
        title={title}
        subtitle={t(`statements.suggestions.${kind}.subtitle`)}
        badge={
          selectedCount > 0
            ? {
                tone: 'positive',
                label: t('statements.suggestions.selected', { selected: selectedCount, total: keys.size }),
              }
            : { tone: 'warning', label: t('statements.suggestions.review') }
        }
        onPress={openSheet}
      />
      <ListSheet
        {...sheetProps}
        title={title}
        hint={t(`statements.suggestions.${kind}.hint`)}
        items={suggestions}
        getRowProps={getRowProps}
        footer={footer}
      />
    </>
  );
}
