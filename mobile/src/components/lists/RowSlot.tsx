import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useMotion } from '../../services/motion';
import { SIZE } from '../../theme/tokens';

const SLIDE_DISTANCE = SIZE.target * 2;

interface Props {
  isGone: boolean;
  isLeaving: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({ leaving: { pointerEvents: 'none' } });

/** The place of one of `useSteadyRows`' rows. It stays open when the row has gone, and closes as the row slides away. */
export function RowSlot({ isGone, isLeaving, children }: Props): ReactNode {
  const [height, setHeight] = useState(0);
  const progress = useSharedValue(0);
  useEffect(() => {
    const { isReduced, duration } = useMotion.getState();
    if (!isLeaving || isReduced) return;
    progress.set(withTiming(1, { duration }));
    return () => progress.set(0);
  }, [isLeaving, progress]);

  const closesBy = isLeaving ? height : 0;
  const slide = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -closesBy * progress.get(),
    transform: [{ translateX: SLIDE_DISTANCE * progress.get() }],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[slide, isGone && { minHeight: height }, isLeaving && styles.leaving]}
    >
      {children}
    </Animated.View>
  );
}
