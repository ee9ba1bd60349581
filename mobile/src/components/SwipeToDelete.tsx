import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles } from '../theme/theme';
import { RADIUS, SIZE } from '../theme/tokens';
import { Icon } from './Icon';

const useStyles = themedStyles((colors) => ({
  clip: { borderRadius: RADIUS.row },
  behind: { width: SIZE.target * 2, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));

function Bin(): ReactNode {
  return (
    <View style={useStyles().behind}>
      <Icon name="trash-2" tone="danger" />
    </View>
  );
}

const renderBin = (): ReactNode => <Bin />;

export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      containerStyle={useStyles().clip}
      renderRightActions={renderBin}
      rightThreshold={SIZE.target * 2}
      onSwipeableWillOpen={() => {
        // The row is still here if the deletion asks first.
        swipeable.current?.close();
        onDelete();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
