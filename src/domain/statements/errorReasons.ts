export type StatementErrorReason =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'noTransactions'
  | 'pdfFile'
  | 'spreadsheetFile'
  | 'tooManyColumns'
  | 'tooManyRows'
  | 'truncatedFile'
  | 'unclosedQuote'
  | 'unknownEncoding'
  | 'unknownFormat';
