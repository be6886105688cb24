import type { Currency, MinorUnits } from '@duemap/contracts';

export type DecisionRoutes = {
  WhichCard: { amount?: MinorUnits; currency?: Currency } | undefined;
  Simulator: undefined;
  PayoffPlan: undefined;
};
