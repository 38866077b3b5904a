export type RateErrorReason = 'offline' | 'unreachable';
