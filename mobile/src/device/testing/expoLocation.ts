import type { LatLng } from '@running-routes/core/geo';

/** Stands in for expo-location. Access is denied while `position` is unset. */
export const phoneLocation: { position?: LatLng | Promise<LatLng> } = {};

export const Accuracy = { Balanced: 3 };

export async function requestForegroundPermissionsAsync() {
  return { status: phoneLocation.position ? 'granted' : 'denied' };
}

export async function getLastKnownPositionAsync() {
  return null;
}

export async function getCurrentPositionAsync() {
  const { lat, lng } = await phoneLocation.position!;
  return { coords: { latitude: lat, longitude: lng } };
}
