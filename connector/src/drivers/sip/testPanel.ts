import type { TestItem } from '@foyer/contract/controllerProtocol';
import { describeError } from '../../errors';
import type { HttpDevice } from '../http/config';
import { fetchSnapshot } from '../http/fetchSnapshot';
import type { CheckResult } from '../types';
import type { PanelConfig } from './config';
import type { Registration } from './Registrar';
import { createTag, type SipEndpoint } from './SipEndpoint';

const OPTIONS_TIMEOUT_MS = 4_000;

/** Resolves with whether the panel sent a final response, whatever its status. */
function pingPanel(endpoint: SipEndpoint, { flow, contactUri }: Registration): Promise<boolean> {
  const headers = {
    from: { uri: `sip:foyer@${flow.localHost}`, params: { tag: createTag() } },
    to: { uri: contactUri },
    'call-id': createTag(),
    cseq: { method: 'OPTIONS', seq: 1 },
  };
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, OPTIONS_TIMEOUT_MS, false);
    void endpoint.sendRequest(flow, 'OPTIONS', contactUri, { headers }).then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}

async function checkRegistration(
  panel: PanelConfig,
  endpoint: SipEndpoint,
  registration?: Registration,
): Promise<CheckResult> {
  if (!registration) {
    return panel.registers
      ? { status: 'failed', detail: 'Not registered' }
      : { status: 'skipped', detail: 'Calls without registering, so test it with a call' };
  }
  return (await pingPanel(endpoint, registration))
    ? { status: 'passed', detail: `Registered over ${registration.flow.protocol} and responding` }
    : { status: 'failed', detail: 'Registered, but not responding' };
}

function checkEncryption({ unencryptedAddress }: PanelConfig): CheckResult {
  return unencryptedAddress
    ? {
        status: 'warning',
        detail: "Unencrypted calls (plain RTP) are allowed on the site's network",
      }
    : { status: 'passed', detail: 'TLS and SRTP are required' };
}

async function checkSnapshot(device: HttpDevice): Promise<CheckResult> {
  try {
    await fetchSnapshot(device);
    return { status: 'passed', detail: 'Sent a picture' };
  } catch (error) {
    return { status: 'failed', detail: describeError(error) };
  }
}

export async function testPanel(
  panel: PanelConfig,
  endpoint: SipEndpoint,
  registration?: Registration,
): Promise<TestItem[]> {
  const [registrationResult, snapshotResult] = await Promise.all([
    checkRegistration(panel, endpoint, registration),
    panel.snapshot && checkSnapshot(panel.snapshot),
  ]);
  return [
    { name: `Panel: ${panel.name}`, ...registrationResult },
    { name: `Panel encryption: ${panel.name}`, ...checkEncryption(panel) },
    ...(snapshotResult ? [{ name: `Panel snapshot: ${panel.name}`, ...snapshotResult }] : []),
  ];
}
