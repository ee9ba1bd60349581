import type { ReactNode } from 'react';
import { View } from 'react-native';
import { attempt, hideToast, useToast } from '../../stores/toasts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, bottom: SPACE.sm },
  toast: { minHeight: SIZE.field, paddingLeft: SPACE.lg, borderRadius: RADIUS.row, backgroundColor: colors.toast },
  message: { paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  undo: { alignSelf: 'stretch', paddingHorizontal: SPACE.lg },
  underlined: { textDecorationLine: 'underline' },
}));

export function ToastBar(): ReactNode {
  const styles = useStyles();
  const { message, undo } = useToast(({ toast }) => toast) ?? {};
  return (
    <View testID="toast" style={styles.anchor}>
      {message ? (
        <View style={[layout.row, styles.toast]}>
          <Label tone="onToast" numberOfLines={3} style={[layout.grow, styles.message]}>
            {message}
          </Label>
          {undo && (
            <Touchable
              style={styles.undo}
              onPress={() => {
                hideToast();
                attempt(undo);
              }}
            >
              <Label kind="strong" tone="onToast" style={styles.underlined}>
                Undo
              </Label>
            </Touchable>
          )}
        </View>
      ) : null}
    </View>
  );
}
