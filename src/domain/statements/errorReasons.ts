export type StatementErrorReason =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'noTransactions'
  | 'pdfFile'
  | 'rowTooLong'
  | 'spreadsheetFile'
  | 'tooManyColumns'
  | 'tooManyRows'
  | 'truncatedFile'
  | 'unclosedQuote'
  | 'unknownEncoding'
  | 'unknownFormat';
