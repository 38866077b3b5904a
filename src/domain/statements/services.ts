export type StatementServices = object;
