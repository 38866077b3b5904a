export type BillErrorReason = 'invalidDueDate' | 'invalidRemindDays';
