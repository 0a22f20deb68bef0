import type { ExchangeId, PairRef } from '@goldwick/market-data';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Market: undefined;
  /** A deep link can supply any text, so the screen validates both parameters. */
  Charts: { exchange: ExchangeId; symbol: string } | undefined;
  Portfolio: undefined;
  Alerts: { section: 'prices' | 'listings' } | undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WatchlistEditor: undefined;
  /** `alertId` edits or re-arms an alert; `pair` and `target` prefill a new one. */
  AlertForm: { alertId?: string; pair?: PairRef; target?: string } | undefined;
  RefreshSettings: undefined;
  BackgroundHealth: undefined;
  Widgets: undefined;
  WidgetEditor: { widgetId: number };
  Listings: undefined;
  HoldingForm: { holdingId: string } | undefined;
  Calculator: undefined;
  News: undefined;
  Article: { url: string; title: string; source: string };
  BubbleSettings: undefined;
  RemoveAds: undefined;
  Backup: undefined;
  About: undefined;
  Licenses: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
