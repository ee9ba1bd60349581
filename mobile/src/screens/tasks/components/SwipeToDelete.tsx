import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/basics/Icon';
import { lightHaptic } from '../../../services/haptics';
import { useMotion } from '../../../services/motion';
import { endTouch, startTouch } from '../../../stores/hold';
import { SIZE, SPACE } from '../../../theme/tokens';

const DELETE_DISTANCE = SIZE.target * 2;

const styles = StyleSheet.create({
  bin: { position: 'absolute', top: 0, bottom: 0, right: SPACE.xl, justifyContent: 'center' },
});

interface Props {
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
}

/** One gesture and one animated value a row, since a scrolling list mounts rows all the time. */
export function SwipeToDelete({ isEnabled, onDelete, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const [showsBin, setShowsBin] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const { duration } = useMotion();

  function start(): void {
    startTouch('swipe');
    setShowsBin(true);
  }

  function end(isDeleted: boolean): void {
    endTouch('swipe');
    if (!isDeleted) return;
    lightHaptic();
    onDelete();
  }

  // Leftward only, which leaves scrolling and the swipe that goes back alone.
  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-SPACE.md)
    .failOffsetY([-SPACE.md, SPACE.md])
    .onStart(() => scheduleOnRN(start))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      // The row is still here if the deletion asks first.
      offset.set(withTiming(0, { duration }));
      scheduleOnRN(end, isReleased && translationX < -DELETE_DISTANCE);
    });

  return (
    <View>
      {showsBin && (
        <View style={styles.bin}>
          <Icon name="trash-2" tone="danger" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
