import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHousehold } from '../../hooks/useWorkspace';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SIZE, SPACE } from '../../theme/tokens';
import { IconButton } from '../basics/Button';
import { Label } from '../basics/Label';
import { NotificationBanners } from '../feedback/NotificationBanners';
import { SyncBanner } from '../feedback/SyncBanner';
import { ToastBar } from '../feedback/ToastBar';

interface Props {
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface FrameProps extends Props {
  title: string;
  leading?: ReactNode;
  banner?: ReactNode;
  /** The tab bar keeps clear of the home bar itself. */
  isAboveTabs?: boolean;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.header, paddingHorizontal: SPACE.xs },
  title: { paddingHorizontal: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));

/** Screens under the top one stay mounted, and must not repeat what it shows. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

/** The header is drawn here and not by the navigator, so that keyboard avoidance needs no offset. */
export function Frame({ title, leading, actions, banner, footer, isAboveTabs, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingBottom: isAboveTabs ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.header, { paddingTop: top }]}>
          <View style={styles.bar}>
            {leading}
            <Label kind="title" role="heading" numberOfLines={1} style={[layout.grow, !leading && styles.title]}>
              {title}
            </Label>
            {actions}
          </View>
        </View>
        {banner}
        <View style={layout.fill}>
          {children}
          <WhileFocused>
            <NotificationBanners />
            <ToastBar />
          </WhileFocused>
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const SYNC_BANNER = (
  <WhileFocused>
    <SyncBanner />
  </WhileFocused>
);

export function TabScreen({ actions, ...props }: Props): ReactNode {
  const navigation = useNavigation();
  const settings = <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />;
  return (
    <Frame
      {...props}
      isAboveTabs
      title={useHousehold()?.name ?? 'Couples Household'}
      banner={SYNC_BANNER}
      actions={
        <>
          {actions}
          {settings}
        </>
      }
    />
  );
}

export function StackScreen(props: Omit<FrameProps, 'leading'>): ReactNode {
  const navigation = useNavigation();
  const back = <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
  return <Frame banner={SYNC_BANNER} {...props} leading={back} />;
}
