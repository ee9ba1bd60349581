import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHousehold } from '../../hooks/useWorkspace';
import { HOLD_ON_TOUCH } from '../../stores/hold';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { IconButton } from '../basics/Button';
import { NotificationBanners } from '../feedback/NotificationBanners';
import { SyncBanner, useConnectionMessage } from '../feedback/SyncBanner';
import { ToastBar } from '../feedback/ToastBar';
import { Header, type HeaderProps } from './Header';

interface Props extends Pick<HeaderProps, 'actions'> {
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface FrameProps extends Props, HeaderProps {
  /** Tells of the connection and of refused edits, which needs a household. */
  showsSync?: boolean;
  /** The tab bar keeps clear of the home bar itself. */
  isAboveTabs?: boolean;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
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

function SyncHeader(header: HeaderProps): ReactNode {
  const message = useConnectionMessage();
  const status = useIsFocused() ? message : undefined;
  return <Header {...header} status={status} />;
}

/** The header is drawn here and not by the navigator, so that keyboard avoidance needs no offset. */
export function Frame({ showsSync, footer, isAboveTabs, children, ...header }: FrameProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View {...HOLD_ON_TOUCH} style={[styles.page, { paddingBottom: isAboveTabs ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {showsSync ? <SyncHeader {...header} /> : <Header {...header} />}
        <View style={layout.fill}>
          {children}
          <WhileFocused>
            <NotificationBanners />
            <ToastBar />
          </WhileFocused>
        </View>
        {showsSync && (
          <WhileFocused>
            <SyncBanner />
          </WhileFocused>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function TabScreen({ actions, ...props }: Props): ReactNode {
  const navigation = useNavigation();
  const settings = <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />;
  return (
    <Frame
      {...props}
      isAboveTabs
      title={useHousehold()?.name ?? 'Couples Household'}
      showsSync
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
  return <Frame showsSync {...props} leading={back} />;
}
