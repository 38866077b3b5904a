import type { Draft, ParsedFields, ReaderName } from '../drafts/draft';
import { isHostedReadingAllowed } from '../plan/entitlement';
import type { Services } from '../services';
import { findGrantedConsent, type ReaderSettings } from './readerSettings';

/** Everything that decides who reads a capture, and whether it can be read now. */
export interface ReaderAccess extends ReaderSettings {
  isEntitled: boolean;
  isOnline: boolean;
}

export type ReadBlocker = 'noReader' | 'offline' | 'consentRequired';

export function getReaderAccess({
  entitlement,
  network,
  readerSettings,
}: Pick<Services, 'entitlement' | 'network' | 'readerSettings'>): ReaderAccess {
  return {
    ...readerSettings.getState(),
    isEntitled: isHostedReadingAllowed(entitlement.getState()),
    isOnline: network.getState().isOnline,
  };
}

/** Lists the readers that may get `draft`. The first is the active one. */
export function listReaders(access: ReaderAccess, { input, reader }: Pick<Draft, 'input' | 'reader'>): ReaderName[] {
  const isInputSupported = findGrantedConsent(access)?.inputKinds.includes(input) ?? true;
  // `inputKinds` may be stale, so it is ignored for media that nothing else could read.
  const hasAlternative = access.agent !== undefined || input === 'text';
  const readers: ReaderName[] = [];
  if (access.isEntitled && access.consent !== 'declined' && (isInputSupported || !hasAlternative)) {
    readers.push('hosted');
  }
  if (access.agent) readers.push('agent');
  return reader === 'agent' ? readers.reverse() : readers;
}

export function findReadBlocker(access: ReaderAccess, draft: Pick<Draft, 'input' | 'reader'>): ReadBlocker | undefined {
  const [reader] = listReaders(access, draft);
  if (!reader) return 'noReader';
  if (!access.isOnline) return 'offline';
  return reader === 'hosted' && !access.consent ? 'consentRequired' : undefined;
}

/** Returns the reader that gets a typed phrase, or undefined if the phrase stays on the device. */
export function findPhraseReader(access: ReaderAccess, { amount, payee }: ParsedFields): ReaderName | undefined {
  if ((amount && payee) || !access.isOnline) return undefined;
  return listReaders(access, { input: 'text' })[0];
}
