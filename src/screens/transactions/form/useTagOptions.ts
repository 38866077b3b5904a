import type { PickerOption } from '../../../components';
import type { Services } from '../../../domain/services';
import { useQuery } from '../../../hooks/useQuery';

function listTags({ transactions }: Services): string[] {
  return transactions.listTags();
}

/** Lists the tags in use, and those of `selectedTags` that are new. */
export function useTagOptions(selectedTags: readonly string[] = []): PickerOption<string>[] {
  return [...new Set([...useQuery(listTags), ...selectedTags])].map((tag) => ({ value: tag, label: tag }));
}
