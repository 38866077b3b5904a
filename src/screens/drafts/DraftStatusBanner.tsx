import type { ReactElement } from 'react';
import type { Draft } from '../../domain/drafts/draft';

export function DraftStatusBanner(_props: { draft: Draft }): ReactElement | null {
  return null;
}
