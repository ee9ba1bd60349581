import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const MOTION_MS = 200;

interface Motion {
  isReduced: boolean;
  /** How long anything takes to move. */
  duration: number;
}

/** Follows the phone's reduced-motion setting, also when it changes while the app runs. */
export const useMotion = create<Motion>(() => ({ isReduced: false, duration: MOTION_MS }));

function follow(isReduced: boolean): void {
  useMotion.setState({ isReduced, duration: isReduced ? 0 : MOTION_MS });
}

void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
