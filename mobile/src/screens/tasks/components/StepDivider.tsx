import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../../theme/theme';
import { SIZE } from '../../../theme/tokens';

const useStyles = themedStyles((colors) => ({
  divider: { position: 'absolute', top: 0, left: SIZE.field, right: 0, height: 1, backgroundColor: colors.line },
}));

/** The hairline over a row inside a parent's card. It begins where the titles do, and takes no room. */
export function StepDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}
