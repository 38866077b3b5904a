export type PlanErrorReason = never;
