import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  row: { minHeight: SIZE.field, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.md },
}));

export function Card({ isPadded = false, style, ...view }: ViewProps & { isPadded?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...view} style={[styles.card, isPadded && styles.padded, style]} />;
}

interface RowProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Goes after the text. */
  children?: ReactNode;
  isStruck?: boolean;
  onPress?: () => void;
}

/** One line in a card. */
export function CardRow({ title, detail, value, icon, leading, children, isStruck, onPress }: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={layout.pair}>
        <View style={layout.shrink}>
          <Label isStruck={isStruck}>{title}</Label>
          {detail ? <Label kind="meta">{detail}</Label> : null}
        </View>
        {value ? (
          <Label kind="strong" style={layout.shrink}>
            {value}
          </Label>
        ) : null}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** A row that is a card of its own, in a list. */
export function ListCard(row: RowProps): ReactNode {
  return (
    <Card style={layout.listRow}>
      <CardRow {...row} />
    </Card>
  );
}
