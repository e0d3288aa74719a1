import { createHmac } from 'node:crypto';
import type { IceServer } from '@foyer/contract/media';
import dayjs from 'dayjs';
import type { Config } from '../../config';

const CREDENTIAL_TTL_MINUTES = 60;

/** Creates credentials for coturn's `use-auth-secret` mode. */
export function createIceServers(config: Config, clientId: string): IceServer[] {
  if (!config.TURN_SECRET || config.TURN_URLS.length === 0) return [];
  const username = `${dayjs().add(CREDENTIAL_TTL_MINUTES, 'minutes').unix()}:${clientId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URLS, username, credential }];
}
