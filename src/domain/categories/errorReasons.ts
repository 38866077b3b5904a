export type CategoryErrorReason = 'duplicateName' | 'sameCategory';
