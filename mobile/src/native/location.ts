import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, LocationResult } from '../services/device';

const POSITION_TIMEOUT_MS = 7_000;
const MAX_POSITION_AGE_MS = 15_000;

/** The library's type omits `mocked`, which both platforms report. */
function convertPosition(position: GeolocationResponse & { mocked?: boolean }): LocationResult {
  if (position.mocked) return { status: 'mocked' };
  // Core Location's first update can be a cached position, whatever maximumAge is.
  const isStale = Platform.OS === 'ios' && Date.now() - position.timestamp > MAX_POSITION_AGE_MS;
  if (isStale) return { status: 'unavailable' };
  const { latitude, longitude, accuracy } = position.coords;
  return { status: 'available', location: { lat: latitude, lng: longitude, accuracyM: accuracy } };
}

function requestPosition(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      (position) => resolve(convertPosition(position)),
      (error) =>
        resolve({
          status: error.code === error.PERMISSION_DENIED ? 'permissionDenied' : 'unavailable',
        }),
      { enableHighAccuracy, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

async function obtainAndroidPermission(canPrompt: boolean): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (canPrompt) {
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  }
  return PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
}

export const location: LocationProvider = {
  async getLocation({ canPrompt }) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !(await obtainAndroidPermission(canPrompt))) {
      return { status: 'permissionDenied' };
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid || !canPrompt,
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
      enableBackgroundLocationUpdates: false,
    });
    const result = await requestPosition(true);
    // On Android, high accuracy means GPS only, which fails indoors or with approximate permission.
    return result.status === 'unavailable' ? requestPosition(false) : result;
  },
};
