import type { RouteScreens } from '@/constants/routes';
import type { DecisionRoutes } from '@/constants/routes/decisions';
import { PayoffPlanScreen } from '@/screens/payoff/PayoffPlanScreen';
import { SimulatorScreen } from '@/screens/simulator/SimulatorScreen';
import { WhichCardScreen } from '@/screens/whichCard/WhichCardScreen';

export const DECISION_SCREENS = {
  WhichCard: WhichCardScreen,
  Simulator: SimulatorScreen,
  PayoffPlan: PayoffPlanScreen,
} satisfies RouteScreens<DecisionRoutes>;
