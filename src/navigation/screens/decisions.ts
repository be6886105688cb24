import { SimulatorScreen } from '@/screens/simulator/SimulatorScreen';
import { WhichCardScreen } from '@/screens/whichCard/WhichCardScreen';

export const DECISION_SCREENS = {
  WhichCard: WhichCardScreen,
  Simulator: SimulatorScreen,
};
