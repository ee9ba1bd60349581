import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHold } from '../../stores/hold';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

const MAX_MESSAGES = 3;

export interface BannerMessage {
  icon: IconName;
  text: string;
  onPress: () => void;
}

const useStyles = themedStyles((colors) => ({
  strip: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.noticeLine,
    backgroundColor: colors.notice,
  },
}));

function textOf(messages: readonly BannerMessage[]): string {
  return messages.map(({ text }) => text).join('\n');
}

/** While the screen is held, the messages stay as they were. */
function useSteadyMessages(messages: readonly BannerMessage[]): readonly BannerMessage[] {
  const { isHeld } = useHold();
  const [held, setHeld] = useState(messages);
  if (isHeld) return held;
  if (textOf(held) !== textOf(messages)) setHeld(messages);
  return messages;
}

/** The first three messages. It takes its room from the foot of a screen, so rows stay put and can all be reached. */
export function Banner({ messages }: { messages: readonly BannerMessage[] }): ReactNode {
  const styles = useStyles();
  const shown = useSteadyMessages(messages.slice(0, MAX_MESSAGES));
  return (
    <View aria-live="polite">
      {shown.map(({ icon, text, onPress }, index) => (
        <Touchable key={index} onPress={onPress} style={[layout.row, styles.strip]}>
          <Icon name={icon} tone="onNotice" />
          <Label kind="meta" tone="onNotice" numberOfLines={shown.length > 1 ? 2 : 3} style={layout.grow}>
            {text}
          </Label>
          <Icon name="chevron-right" tone="onNotice" />
        </Touchable>
      ))}
    </View>
  );
}
