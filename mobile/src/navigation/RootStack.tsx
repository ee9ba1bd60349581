import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSyncState } from '../hooks/useWorkspace';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { EventEditorScreen } from '../screens/calendar/EventEditorScreen';
import { RecentlyDeletedScreen } from '../screens/deleted/RecentlyDeletedScreen';
import { HouseholdSetupScreen } from '../screens/household/HouseholdSetupScreen';
import { ListDetailScreen } from '../screens/lists/ListDetailScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { NewListScreen } from '../screens/lists/NewListScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { StrandedScreen } from '../screens/recovery/StrandedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ItemDetailScreen } from '../screens/shopping/ItemDetailScreen';
import { CheckInEditorScreen } from '../screens/spending/CheckInEditorScreen';
import { CheckInScreen } from '../screens/spending/CheckInScreen';
import { VenueHistoryScreen } from '../screens/spending/VenueHistoryScreen';
import { NoLongerMemberScreen, SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { useRefusalQuestions } from '../screens/sync/useRefusalQuestions';
import { RepeatEditorScreen } from '../screens/tasks/chores/RepeatEditorScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { WishDetailScreen } from '../screens/wishes/WishDetailScreen';
import { WishEditorScreen } from '../screens/wishes/WishEditorScreen';
import { useMotion } from '../services/motion';
import { HomeTabs } from './HomeTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

function useScreenOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useMotion().isReduced ? 'fade' : 'default' };
}

export function EntryStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      {isSignedIn ? (
        <Stack.Screen name="HouseholdSetup" component={HouseholdSetupScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}

export function HouseholdStack(): ReactNode {
  useRefusalQuestions();
  const isOut = useSyncState(({ ended }) => ended === 'notMember');
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      {isOut ? (
        <Stack.Screen name="NoLongerMember" component={NoLongerMemberScreen} />
      ) : (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={({ params }) => params.id} />
          <Stack.Screen name="RepeatEditor" component={RepeatEditorScreen} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} getId={({ params }) => params.id} />
          <Stack.Screen name="Lists" component={ListsScreen} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="NewList" component={NewListScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="CheckInEditor" component={CheckInEditorScreen} />
          <Stack.Screen name="VenueHistory" component={VenueHistoryScreen} />
          <Stack.Screen name="WishDetail" component={WishDetailScreen} getId={({ params }) => params.id} />
          <Stack.Screen name="WishEditor" component={WishEditorScreen} />
          <Stack.Screen
            name="EventEditor"
            component={EventEditorScreen}
            getId={({ params }) => JSON.stringify(params)}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="Recovery" component={RecoveryScreen} />
          <Stack.Screen name="Stranded" component={StrandedScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
