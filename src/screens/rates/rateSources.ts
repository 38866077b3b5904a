import { CHARGED_RATE_SOURCE, USER_RATE_SOURCE } from '../../domain/records/userFields';

const RATE_SOURCES = ['ecb', 'inforeuro', 'peg', CHARGED_RATE_SOURCE, USER_RATE_SOURCE] as const;

/** A file may name any source, or none. */
export function getRateSourceKey(rateSource: string | undefined): (typeof RATE_SOURCES)[number] | 'other' {
  return RATE_SOURCES.find((source) => source === rateSource) ?? 'other';
}
