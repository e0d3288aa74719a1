import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { IceServer } from '@foyer/contract/media';
import { parseIceServers, type PeerConfig } from 'werift';

/** werift queries a public STUN server unless it has a `stun:` URL or `iceLite` is set. */
function getServerConfig(iceServers: IceServer[]): Partial<PeerConfig> {
  const { stunServer, turnServer, turnTransport = 'udp' } = parseIceServers(iceServers);
  if (stunServer) return { iceServers };
  if (!turnServer) return { iceServers: [], iceLite: true };

  const [host, port] = turnServer;
  const stunUrl = `stun:${isIPv6(host) ? `[${host}]` : host}:${port}`;
  return {
    iceServers: [{ urls: stunUrl }, ...iceServers],
    // STUN uses UDP, so on a TCP or TLS port it would delay every answer until its timeout.
    iceTransportPolicy: turnTransport === 'udp' ? 'all' : 'relay',
  };
}

function getAddressConfig(mediaAddress: string): Partial<PeerConfig> {
  return {
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [mediaAddress],
    iceInterfaceAddresses: isIPv6(mediaAddress) ? { udp6: mediaAddress } : { udp4: mediaAddress },
  };
}

export function createIceConfig(
  iceServers: IceServer[],
  mediaAddress?: string,
): Partial<PeerConfig> {
  return { ...getServerConfig(iceServers), ...(mediaAddress && getAddressConfig(mediaAddress)) };
}

/** werift does not handle a bind error, so an unassigned address would crash the first call. */
export function assertLocalAddress(mediaAddress: string): void {
  const interfaces = Object.values(networkInterfaces()).flat();
  if (interfaces.some((entry) => entry?.address === mediaAddress)) return;
  throw new RangeError(`mediaAddress must be a local IP address, received ${mediaAddress}`);
}
