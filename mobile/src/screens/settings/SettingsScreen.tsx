import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../components/basics/Avatar';
import { Button } from '../../components/basics/Button';
import { Card, CardRow } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useViewList, useWorkspace } from '../../hooks/useWorkspace';
import { SERVER_URL } from '../../services/server';
import { layout } from '../../theme/layout';
import { activeMembers } from '../../utils/members';
import { RecentlyDeletedLink } from '../deleted/components/RecentlyDeletedLink';
import { InviteCard } from '../household/components/InviteCard';
import { askToDeleteAccount, askToLeave, askToSignOut } from './account-questions';
import { NotificationsCard } from './components/NotificationsCard';
import { ProfileCard } from './components/ProfileCard';

export function SettingsScreen(): ReactNode {
  const { userId, householdId } = useWorkspace().identity;
  const members = useViewList(activeMembers);
  return (
    <StackScreen title="Settings">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.list}>
        <SectionHeading title="Profile" />
        <ProfileCard />
        <SectionHeading title="Invite code" />
        <InviteCard canRenew />
        <SectionHeading title="Members" count={members.length} />
        <Card>
          {members.map(({ id, displayName }) => (
            <CardRow
              key={id}
              leading={<Avatar memberId={id} />}
              title={displayName}
              detail={id === userId ? 'You' : undefined}
            />
          ))}
        </Card>
        <SectionHeading title="Notifications" />
        <NotificationsCard />
        <RecentlyDeletedLink />
        <SectionHeading title="Help" />
        <Card>
          <CardRow
            icon="life-buoy"
            title="Support community"
            onPress={() => void openBrowserAsync(`${SERVER_URL}/support`)}
          />
        </Card>
        <SectionHeading title="Account" />
        <View style={layout.stack}>
          <Button kind="plain" label="Sign out" onPress={askToSignOut} />
          <Button kind="danger" label="Leave household" onPress={() => askToLeave(householdId)} />
          <Button kind="danger" label="Delete account" onPress={askToDeleteAccount} />
        </View>
      </ScrollView>
    </StackScreen>
  );
}
