import './support/nativeModules';
import { Platform } from 'react-native';
import { parseAppConfig } from '../../native/config';

const API_URL = 'https://foyer.example.com';

it.each([
  [' https://Foyer.example.com/ ', 'https://foyer.example.com'],
  ['https://foyer.example.com:8443', 'https://foyer.example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('parses API_URL "%s" as %s', (value, expectedUrl) => {
  expect(parseAppConfig({ API_URL: value }).apiUrl).toBe(expectedUrl);
});

it.each([
  undefined,
  'foyer.example.com',
  'http://foyer.example.com',
  'http://localhost.example.com',
  'https://foyer.example.com/api/v1',
])('rejects API_URL %s', (value) => {
  expect(() => parseAppConfig({ API_URL: value })).toThrow(
    'API_URL in mobile/.env must be an HTTPS origin',
  );
});

it('defaults mediaUrl to API_URL', () => {
  expect(parseAppConfig({ API_URL }).mediaUrl).toBe('https://foyer.example.com');
});

it('reads mediaUrl from MEDIA_URL', () => {
  expect(parseAppConfig({ API_URL, MEDIA_URL: 'https://media.example.com' }).mediaUrl).toBe(
    'https://media.example.com',
  );
});

it('names the phone after its model', () => {
  expect(parseAppConfig({ API_URL }).phoneName).toBe(
    Platform.select({ android: 'Pixel 9', ios: 'iPhone' }),
  );
});
