import { initialsOf } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMemberName, useWorkspace } from '../../hooks/useWorkspace';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Label } from './Label';

const DIAMETER = SIZE.checkbox + SPACE.xs;

const useStyles = themedStyles((colors) => ({
  disc: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  own: { backgroundColor: colors.fill },
}));

/** One's own is amber, since partners often share an initial. */
export function Avatar({ memberId }: { memberId: string }): ReactNode {
  const styles = useStyles();
  const name = useMemberName(memberId);
  const isOwn = useWorkspace().identity.userId === memberId;
  return (
    <View accessible role="img" aria-label={name} style={[styles.disc, isOwn && styles.own]}>
      <Label kind="tag" tone={isOwn ? 'onFill' : 'ink'}>
        {initialsOf(name)}
      </Label>
    </View>
  );
}
