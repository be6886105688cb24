import type { RouteScreens, SettingsRoutes } from '@/constants/routes';
import { AboutScreen } from '@/screens/more/AboutScreen';
import { BackupScreen } from '@/screens/more/BackupScreen';
import { PrivacyScreen } from '@/screens/more/PrivacyScreen';
import { RatesScreen } from '@/screens/more/RatesScreen';

export const SETTINGS_SCREENS = {
  About: AboutScreen,
  Backup: BackupScreen,
  Privacy: PrivacyScreen,
  Rates: RatesScreen,
} satisfies RouteScreens<SettingsRoutes>;
