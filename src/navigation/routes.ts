import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { TradeSide } from '../domain/trade';
import type { DeckSection } from '../domain/types/deck';

export type SetsRoutes = {
  SetList: undefined;
  SetDetail: { setCode: string };
};

export type TabRoutes = {
  Collection: { locationId?: string | null } | undefined;
  Decks: undefined;
  Scanner: undefined;
  Sets: undefined;
  Wanted: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `target` selects what a result's add button does; the default adds to the collection. */
  Search:
    { query?: string; target?: 'wanted' | { deckId: string; section: DeckSection } } | undefined;
  CardDetail: { cardId: string; entryId?: string };
  DeckEditor: { deckId: string };
  Locations: undefined;
  ImportCollection: undefined;
  ImportDeck: undefined;
  Insights: undefined;
  Trade: undefined;
  TradeScanner: { side: TradeSide };
  Share: undefined;
  Settings: undefined;
  Reauthenticate: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

export type SetsScreenProps<Name extends keyof SetsRoutes> = CompositeScreenProps<
  NativeStackScreenProps<SetsRoutes, Name>,
  TabScreenProps<'Sets'>
>;

declare module '@react-navigation/native' {
  /** Types `useNavigation()` in every screen and component. */
  interface RootNavigator extends ReturnType<typeof createNativeStackNavigator<StackRoutes>> {}
}
