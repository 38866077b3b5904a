import { createStore } from 'zustand/vanilla';

import type { DismissalStore } from '../../domain/observations/queries';
import type { Database } from '../database/database';
import { dismissedObservations } from '../database/schema/dismissals';
import { prepareLazily } from '../database/statements';

export function createDismissalStore(database: Database): DismissalStore {
  const store = createStore(() => ({ revision: 0 }));
  const getListStatement = prepareLazily(() => database.select().from(dismissedObservations).prepare());
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    listDismissedIds: () =>
      getListStatement()
        .all()
        .map(({ id }) => id),
    dismissObservation(id) {
      database.insert(dismissedObservations).values({ id }).onConflictDoNothing().run();
      store.setState(({ revision }) => ({ revision: revision + 1 }));
    },
  };
}
