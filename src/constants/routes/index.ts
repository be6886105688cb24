import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CalendarRoutes } from './calendar';
import type { CardRoutes } from './cards';
import type { DealRoutes, DealsTabParams } from './deals';
import type { DecisionRoutes } from './decisions';
import type { InsightRoutes } from './insights';
import type { LedgerRoutes, LedgerTabParams } from './ledger';
import type { DebtSegment, LoanRoutes } from './loans';
import type { ReminderRoutes } from './reminders';

export type TabRoutes = {
  Home: undefined;
  Debts: { segment?: DebtSegment } | undefined;
  Ledger: LedgerTabParams;
  Deals: DealsTabParams;
  More: undefined;
};

export type SettingsRoutes = {
  Rates: undefined;
  Backup: undefined;
  Privacy: undefined;
  About: undefined;
};

export type FeatureRoutes = CalendarRoutes &
  CardRoutes &
  DealRoutes &
  DecisionRoutes &
  InsightRoutes &
  LedgerRoutes &
  LoanRoutes &
  ReminderRoutes &
  SettingsRoutes;

export type RootRoutes = FeatureRoutes & {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** A screen component for every route in `Routes`. */
export type RouteScreens<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<RootScreenProps<Name>>;
};
