import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { RTCDtlsTransport } from 'werift';
import { createTestDirectory } from '../../../../test/support/createTestDirectory';
import { FakeDevice } from './FakeDevice';

export const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');

/** Writes the self-signed certificate that werift generates for this process. */
export async function createCertificate() {
  const { certPem: cert, privateKey: key } = await RTCDtlsTransport.SetupCertificate();
  const directory = createTestDirectory();
  const paths = { certificate: join(directory, 'test.crt'), key: join(directory, 'test.key') };
  await writeFile(paths.certificate, cert);
  await writeFile(paths.key, key);
  return { cert, key, paths };
}

export async function startFakeDevice(
  body: string | Buffer = '',
  tls?: { cert: string; key: string },
) {
  const device = new FakeDevice(tls);
  device.sendResponse = (response) => response.end(body);
  await device.start();
  onTestFinished(() => device.stop());
  return device;
}

export function createRecordingLogger() {
  const logLines: string[] = [];
  return { logLines, logger: pino({}, { write: (line) => void logLines.push(line) }) };
}
