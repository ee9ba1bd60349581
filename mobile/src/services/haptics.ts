import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android an impact would buzz the motor, even with touch feedback turned off. */
export function lightHaptic(): void {
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A phone that cannot do it is no reason to stop a tick.
  feedback.catch(() => undefined);
}
