import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemberBadge } from '../../hooks/useMemberBadge';
import { useMemberName } from '../../hooks/useWorkspace';
import { useColors } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Label } from './Label';

const DIAMETER = SIZE.checkbox + SPACE.xs;

const styles = StyleSheet.create({
  disc: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function Avatar({ memberId }: { memberId: string }): ReactNode {
  const name = useMemberName(memberId);
  const { initials, ground, text } = useMemberBadge(memberId);
  return (
    <View accessible role="img" aria-label={name} style={[styles.disc, { backgroundColor: useColors()[ground] }]}>
      <Label kind="tag" tone={text}>
        {initials}
      </Label>
    </View>
  );
}
