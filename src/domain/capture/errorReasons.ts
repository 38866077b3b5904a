export type CaptureErrorReason = never;
