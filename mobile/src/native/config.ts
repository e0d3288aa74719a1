import { Platform } from 'react-native';
import type { NativeConfig } from 'react-native-config';
import type { AppConfig } from '../services/device';

// A pattern, because React Native's URL class accepts invalid input.
const ORIGIN_PATTERN = /^(https:\/\/[a-z0-9.-]+|http:\/\/localhost)(:\d+)?$/;

function parseOrigin(settingName: string, value = ''): string {
  const origin = value.trim().toLowerCase().replace(/\/+$/, '');
  if (ORIGIN_PATTERN.test(origin)) return origin;
  throw new Error(`${settingName} in mobile/.env must be an HTTPS origin, received "${value}"`);
}

export function parseAppConfig(settings: NativeConfig): AppConfig {
  const apiUrl = parseOrigin('API_URL', settings.API_URL);
  return {
    apiUrl,
    mediaUrl: settings.MEDIA_URL ? parseOrigin('MEDIA_URL', settings.MEDIA_URL) : apiUrl,
    phoneName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  };
}
