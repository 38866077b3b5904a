import { eq, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { Draft, DraftStore } from '../../domain/drafts/draft';
import type { Database } from '../database/database';
import { drafts as draftTable } from '../database/schema/drafts';

function sortNewestFirst(drafts: Draft[]): Draft[] {
  return drafts.sort((left, right) => `${right.createdAt}${right.id}`.localeCompare(`${left.createdAt}${left.id}`));
}

export function createDraftStore(database: Database): DraftStore {
  const storedDrafts = database
    .select()
    .from(draftTable)
    .all()
    .map(({ content }) => content);
  const { getState, setState, subscribe } = createStore(() => ({ drafts: sortNewestFirst(storedDrafts) }));
  const deleteRow = database
    .delete(draftTable)
    .where(eq(draftTable.id, sql.placeholder('id')))
    .prepare();

  function listOtherDrafts(id: string): Draft[] {
    return getState().drafts.filter((draft) => draft.id !== id);
  }

  return {
    getState,
    subscribe,
    findDraft: (id) => getState().drafts.find((draft) => draft.id === id),
    putDraft(draft) {
      const row = { id: draft.id, content: draft };
      database.insert(draftTable).values(row).onConflictDoUpdate({ target: draftTable.id, set: row }).run();
      setState({ drafts: sortNewestFirst([draft, ...listOtherDrafts(draft.id)]) });
    },
    removeDraft(id) {
      deleteRow.run({ id });
      setState({ drafts: listOtherDrafts(id) });
    },
  };
}
