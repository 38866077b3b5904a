import { type Action, useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** A sync that the user asks for. Unlike an automatic one, it reports its failure in a toast. */
export function useSyncAction(): Action<[], void> {
  const { sync } = useServices();
  return useAction(async () => {
    await sync.syncNow();
    const { error } = sync.getState();
    if (error) throw error;
  });
}
