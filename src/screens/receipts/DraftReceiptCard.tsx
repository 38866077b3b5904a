import type { ReactElement } from 'react';
import type { Draft } from '../../domain/drafts/draft';

export function DraftReceiptCard(_props: { draft: Draft }): ReactElement | null {
  return null;
}
