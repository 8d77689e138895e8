import type { LatLng } from '@running-routes/core/geo';
import * as Location from 'expo-location';

export type LocationFailure = 'denied' | 'unavailable';

const FRESH_FOR_MS = 60_000;
const GIVE_UP_AFTER_MS = 20_000;
// `maximumAge` is for a browser, where expo-location would accept a fix of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: FRESH_FOR_MS };

async function readPosition(): Promise<LatLng> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR_MS })) ??
    (await Location.getCurrentPositionAsync(FIX_OPTIONS));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Where the user is, asking for access if they have not been asked. Never rejects. */
export async function findPosition(): Promise<LatLng | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== 'granted') return 'denied';
    // Indoors, a phone can look for a fix without end.
    const timeout = new Promise<LocationFailure>((resolve) => {
      timer = setTimeout(() => resolve('unavailable'), GIVE_UP_AFTER_MS);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
