import type { Coordinates } from '@couples/domain';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;
const RECENT_FIX_MS = 120_000;

export type Whereabouts = Coordinates | 'refused' | 'unknown';

export async function locate(): Promise<Whereabouts> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'refused';
    const timeout = new Promise<null>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null));
    const current = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).catch(() => null);
    // Indoors a fix may never come, and the one from the walk in is close enough.
    const fix =
      (await Promise.race([current, timeout])) ?? (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }));
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : 'unknown';
  } catch {
    return 'unknown';
  }
}
