import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SIZE, SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import type { BannerMessage } from '../feedback/Banner';

const MAX_TEXT_SCALE = 2;
/** How far the status line's target reaches up over the title, to be large enough for a thumb. */
const STATUS_REACH = 27;

export interface HeaderProps {
  title: string;
  leading?: ReactNode;
  /** Icon buttons: at most three, counting Back and Settings. */
  actions?: ReactNode;
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line },
  tinted: { backgroundColor: colors.notice, borderColor: colors.noticeLine },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  indented: { paddingLeft: SPACE.md },
  status: { marginTop: -STATUS_REACH, paddingTop: STATUS_REACH },
  statusLine: { gap: SPACE.xs },
}));

/** It always has room for a line of status under the title, so that showing one moves nothing below. */
export function Header({ title, leading, actions, status }: HeaderProps & { status?: BannerMessage }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
  return (
    <View testID="header" style={[styles.header, status && styles.tinted, { paddingTop: top }]}>
      <View style={[styles.bar, { height: SIZE.header * textScale }]}>
        {leading}
        <View aria-live="polite" style={[layout.grow, !leading && styles.indented]}>
          <Label kind="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </Label>
          {status && (
            <Touchable onPress={status.onPress} style={styles.status}>
              <View style={[layout.row, styles.statusLine]}>
                <Icon name={status.icon} tone="onNotice" size={SIZE.smallIcon} />
                <Label
                  kind="meta"
                  tone="onNotice"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_TEXT_SCALE}
                  style={layout.shrink}
                >
                  {status.text}
                </Label>
                <Icon name="chevron-right" tone="onNotice" size={SIZE.smallIcon} />
              </View>
            </Touchable>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
