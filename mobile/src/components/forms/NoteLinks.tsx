import { useMemo, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { showToast } from '../../stores/toasts';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { SIZE, SPACE } from '../../theme/tokens';
import { linksIn, type NoteLink } from '../../utils/note-links';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

const KINDS: Record<NoteLink['kind'], { icon: IconName; verb: string }> = {
  web: { icon: 'external-link', verb: 'Open' },
  phone: { icon: 'phone', verb: 'Call' },
  mail: { icon: 'mail', verb: 'Write to' },
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: -SPACE.xs },
  link: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  text: { flexShrink: 1, textDecorationLine: 'underline' },
});

function open({ url, text }: NoteLink): void {
  Linking.openURL(url).catch(() => showToast(`Could not open ${text}`));
}

/** A note's links, under it: a tap inside the note places the cursor, and a word is too small for a thumb. */
export function NoteLinks({ note }: { note: string }): ReactNode {
  const links = useMemo(() => linksIn(note), [note]);
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.map((link) => (
        <Touchable
          key={link.url}
          role="link"
          aria-label={`${KINDS[link.kind].verb} ${link.text}`}
          onPress={() => open(link)}
          style={[layout.row, layout.shrink, styles.link]}
        >
          <Icon name={KINDS[link.kind].icon} tone="action" size={SIZE.smallIcon} />
          <Label kind="meta" tone="action" numberOfLines={1} style={styles.text}>
            {link.text}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}
