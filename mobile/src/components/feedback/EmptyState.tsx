import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncState } from '../../hooks/useWorkspace';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** Whether what is missing could still be in the history, which loads last. */
  needsHistory?: boolean;
  children?: ReactNode;
}

const useStyles = themedStyles((colors) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  disc: { padding: SPACE.lg, borderRadius: RADIUS.pill, backgroundColor: colors.warning },
  skeleton: { gap: SPACE.sm, paddingTop: SPACE.sm },
  bone: { height: SIZE.field, borderRadius: RADIUS.row, backgroundColor: colors.line },
}));

/** Until the records have loaded, nothing is known to be empty, so it shows skeleton rows. */
export function EmptyState({ icon, title, hint, needsHistory = false, children }: Props): ReactNode {
  const styles = useStyles();
  if (!useSyncState(({ isWhole, hasCurrent }) => (needsHistory ? isWhole : hasCurrent))) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {[1, 0.7, 0.4].map((opacity) => (
          <View key={opacity} style={[styles.bone, { opacity }]} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon name={icon} tone="onWarning" size={SIZE.checkbox} />
      </View>
      <Label kind="title" style={layout.centered}>
        {title}
      </Label>
      <Label tone="muted" style={layout.centered}>
        {hint}
      </Label>
      {children}
    </View>
  );
}
