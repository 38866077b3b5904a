import { useTranslation } from 'react-i18next';

import type { ActivityEntry } from '../../domain/activity/services';
import type { RecordVersions } from '../../domain/ledger/ledger';
import { hasSameUserFields } from '../../domain/records/userFields';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { getRecordLabels, type RecordLabels } from '../records/getRecordLabels';
import { useRecordDisplay } from '../records/useRecordDisplay';

interface EntryLabels {
  title: string;
  /** Who and when. */
  byline: string;
  tile: RecordLabels['tile'];
}

function getChangeType({ kind, before, after }: RecordVersions): 'added' | 'converted' | 'deleted' | 'edited' {
  if (!before) return 'added';
  if (!after) return 'deleted';
  return kind === 'transaction' && hasSameUserFields(kind, before, after) ? 'converted' : 'edited';
}

/** Returns the change that the rest of the commit follows from, if there is one. */
function findMainChange({ changes, changedCount }: ActivityEntry): RecordVersions | undefined {
  if (changedCount === 1 || changes[0]?.kind === 'settings') return changes[0];
  const isBillPayment = changedCount === 2 && changes[0]?.kind === 'bill';
  return isBillPayment ? changes.find(({ kind }) => kind === 'transaction') : undefined;
}

/** Returns the function that puts a commit into the user's words. */
export function useEntryLabels(): (entry: ActivityEntry) => EntryLabels {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { authorName: ownName } = usePreferences();
  const display = useRecordDisplay();

  function describeEntry(entry: ActivityEntry): Omit<EntryLabels, 'byline'> {
    const { changes, changedCount: count } = entry;
    if (!entry.parentId) return { title: t('activity.created'), tile: { icon: 'flag' } };
    const mainChange = findMainChange(entry);
    const record = mainChange?.after ?? mainChange?.before;
    if (mainChange && record) {
      const { title: name, tile } = getRecordLabels(mainChange.kind, record, display);
      const type = getChangeType(mainChange);
      return { title: t(`activity.single.${type}`, { name }), tile: type === 'deleted' ? { icon: 'trash' } : tile };
    }
    if (changes.length === 0) return { title: entry.message, tile: { icon: 'document-text' } };
    if (changes.every((change) => getChangeType(change) === 'converted')) {
      return { title: t('activity.several.converted', { count }), tile: { icon: 'swap-horizontal' } };
    }
    const type = (['added', 'deleted'] as const).find((name) => entry[`${name}Count`] === count) ?? 'edited';
    return { title: t(`activity.several.${type}`, { count }), tile: { icon: 'layers' } };
  }

  return (entry) => {
    const { authorName = ownName } = entry;
    const author = authorName === ownName ? t('activity.you') : authorName;
    return { ...describeEntry(entry), byline: `${author} · ${formatInstant(entry.committedAt)}` };
  };
}
