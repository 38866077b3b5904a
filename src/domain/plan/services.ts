export type PlanServices = object;
