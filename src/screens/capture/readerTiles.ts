import type { TileProps } from '../../components';
import type { ReaderName } from '../../domain/drafts/draft';
import { HUES } from '../../theme';

export const READER_TILES: Record<ReaderName, TileProps> = {
  hosted: { icon: 'sparkles', color: HUES.orange },
  agent: { icon: 'hardware-chip', color: HUES.purple },
};
