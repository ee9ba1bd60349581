import type { ListKind, WritableEntity } from '@couples/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Tasks' | 'Shopping' | 'Spending' | 'Wishes' | 'Calendar', undefined>;

export type StackRoutes = {
  SignIn: undefined;
  HouseholdSetup: undefined;
  NoLongerMember: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  TaskDetail: { id: string };
  RepeatEditor: { id: string };
  ItemDetail: { id: string };
  Lists: { kind: ListKind };
  ListDetail: { id: string };
  NewList: { kind: ListKind };
  CheckIn: undefined;
  CheckInEditor: { id: string };
  VenueHistory: { venueKey: string };
  WishDetail: { id: string };
  WishEditor: { id?: string };
  EventEditor: { id: string } | { date: string };
  Settings: undefined;
  SyncStatus: undefined;
  RecentlyDeleted: undefined;
  Recovery: undefined;
  Stranded: undefined;
};

/** Where each kind of record is shown in full. */
export const DETAIL_SCREENS = {
  list: 'ListDetail',
  task: 'TaskDetail',
  shoppingItem: 'ItemDetail',
  checkIn: 'CheckInEditor',
  wish: 'WishDetail',
  event: 'EventEditor',
} as const satisfies Record<WritableEntity, keyof StackRoutes>;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackRoutes {}
  }
}
