import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../services/security';

const TOKEN_ITEM_OPTIONS = { service: 'foyer.session' };

// iOS retains keychain items after an uninstall, but deletes this file.
const INSTALLATION_MARKER_PATH = `${RNFS.DocumentDirectoryPath}/installation-marker`;

async function deleteToken(): Promise<void> {
  await Keychain.resetGenericPassword(TOKEN_ITEM_OPTIONS);
}

async function readToken(): Promise<string | null> {
  // Read the keychain first: it rejects before the first unlock, when files are unreadable too.
  const credentials = await Keychain.getGenericPassword(TOKEN_ITEM_OPTIONS);
  if (!credentials) return null;
  if (await RNFS.exists(INSTALLATION_MARKER_PATH)) return credentials.password;
  await deleteToken();
  return null;
}

async function writeToken(token: string): Promise<void> {
  // No access control, so that a locked phone can answer a call.
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  await Keychain.setGenericPassword('session', token, { ...TOKEN_ITEM_OPTIONS, accessible });
  await RNFS.writeFile(INSTALLATION_MARKER_PATH, '', 'utf8');
}

export const tokenStorage: TokenStorage = { readToken, writeToken, deleteToken };
