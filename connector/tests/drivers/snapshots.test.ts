import { describe, expect, it } from 'vitest';
import { httpDeviceSchema } from '../../src/drivers/http/config';
import { fetchSnapshot } from '../../src/drivers/http/fetchSnapshot';
import { DEVICE_PASSWORD } from './support/FakeDevice';
import { JPEG, startFakeDevice } from './support/fixtures';

async function fetchSnapshotWithBody(body: Buffer) {
  const { url } = await startFakeDevice(body);
  return fetchSnapshot(
    httpDeviceSchema.parse({ url: `${url}/picture?width=640`, password: DEVICE_PASSWORD }),
  );
}

describe('fetchSnapshot', () => {
  it('returns the JPEG', async () => {
    expect(await fetchSnapshotWithBody(JPEG)).toEqual(JPEG);
  });

  it.each([
    ['a login page', Buffer.from('<html>'), 'the snapshot URL did not return a JPEG'],
    ['a body over 2 MB', Buffer.alloc(2_000_001, JPEG), 'over 2000000 bytes'],
  ])('rejects %s', async (_title, body, expected) => {
    await expect(fetchSnapshotWithBody(body)).rejects.toThrow(expected);
  });
});
