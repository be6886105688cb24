import { RatesScreen } from '@/screens/more/RatesScreen';

export const SETTINGS_SCREENS = { Rates: RatesScreen };
