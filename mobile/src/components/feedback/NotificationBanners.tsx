import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dismissBanner, useBanners } from '../../services/banners';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { IconButton } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

const useStyles = themedStyles((colors) => ({
  banner: { position: 'absolute', top: 0, left: 0, right: 0, paddingLeft: SPACE.lg, backgroundColor: colors.toast },
  text: { paddingVertical: SPACE.xs },
}));

/** The newest lies over the screen, so that no row moves under a thumb. Dismissing it shows the one before. */
export function NotificationBanners(): ReactNode {
  const styles = useStyles();
  const banner = useBanners(({ banners }) => banners.at(-1));
  if (!banner) return null;
  const open = (): void => {
    dismissBanner(banner);
    banner.open();
  };
  return (
    <View role="alert" style={[layout.row, styles.banner]}>
      <Icon name="bell" tone="onToast" />
      <Touchable onPress={open} style={[layout.grow, styles.text]}>
        <Label kind="strong" tone="onToast" numberOfLines={1}>
          {banner.title}
        </Label>
        <Label kind="meta" tone="onToast" numberOfLines={2}>
          {banner.body}
        </Label>
      </Touchable>
      <IconButton icon="x" label="Dismiss notification" tone="onToast" onPress={() => dismissBanner(banner)} />
    </View>
  );
}
