const PULSE_MS = 10;

/** expo-haptics buzzes for 40 ms here, which is not light. Safari cannot vibrate. */
export function lightHaptic(): void {
  if ('vibrate' in navigator) navigator.vibrate(PULSE_MS);
}
