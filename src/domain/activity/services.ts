export type ActivityServices = object;
