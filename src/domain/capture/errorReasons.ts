export type CaptureErrorReason = 'phraseEmpty' | 'phraseTooLong';
