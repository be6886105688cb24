import type { Currency, MinorUnits } from '@duemap/contracts';

export type DecisionRoutes = {
  WhichCard:
    { amount?: MinorUnits; currency?: Currency; categoryId?: string; note?: string } | undefined;
  Simulator: undefined;
  PayoffPlan: undefined;
};
