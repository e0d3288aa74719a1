import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DeviceEvent } from '../../src/models/devices';
import { Keypad } from '../../src/models/grants';
import { startNode } from '../support/cluster';
import { createManagedSite } from '../support/people';
import { createSecondDoor, enterCode, postPin } from '../support/pins';
import { backend, connectController, setUpBackend } from '../support/testBackend';
import { listEventResults, postUnlock } from '../support/unlock';

setUpBackend();

function enterIncorrectCodes(site, count: number, fields = {}) {
  return Promise.all(Array.from({ length: count }, () => enterCode(site, '11111111', fields)));
}

function storeFailures({ entrance }, count: number, ageMinutes: number) {
  const at = Date.now() - ageMinutes * 60_000;
  const failures = Array.from({ length: count }, () => ({ requestId: randomUUID(), at }));
  return Keypad.create({ entranceId: entrance.id, failures });
}

describe('incorrect codes within a minute', () => {
  it.each([
    [4, 'granted'],
    [5, 'locked'],
  ])('after %i, a valid PIN gives %s', async (count, expectedResult) => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);

    await enterIncorrectCodes(site, count);

    expect(await enterCode(site, pin.code)).toBe(expectedResult);
  });

  it('checks only five of twelve concurrent codes', async () => {
    const site = await createManagedSite();

    await enterIncorrectCodes(site, 12);

    expect(await listEventResults(site.entrance)).toHaveLength(5);
  });

  it('raises one alarm', async () => {
    const site = await createManagedSite();

    await enterIncorrectCodes(site, 7);

    expect(
      await DeviceEvent.findAll({ where: { controllerId: site.credentials.id, kind: 'alarm' } }),
    ).toMatchObject([{ code: 'keypad_locked' }]);
  });

  it('counts a resent report once', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);

    await enterIncorrectCodes(site, 5, { id: randomUUID() });

    expect(await enterCode(site, pin.code)).toBe('granted');
  });

  it('adds up the codes that two nodes receive', { timeout: 90_000 }, async () => {
    const node = await startNode();
    onTestFinished(async () => {
      await node.stop();
    });
    const site = await createManagedSite();
    await enterIncorrectCodes(site, 3);

    const controller = await connectController(site.credentials, node);
    await enterIncorrectCodes({ controller }, 2);

    expect(await enterCode({ controller }, '2222')).toBe('locked');
  });

  it('does not lock another keypad', async () => {
    const site = await createManagedSite();
    const sideDoor = await createSecondDoor(site);
    const { body: pin } = await postPin(site, { entranceIds: [sideDoor.id] });

    await enterIncorrectCodes(site, 5);

    expect(await enterCode(site, pin.code, { relay: 2 })).toBe('granted');
  });

  it('does not block an unlock from the app', async () => {
    const site = await createManagedSite();

    await enterIncorrectCodes(site, 5);

    expect((await postUnlock(site.resident, site.entrance)).body.result).toBe('granted');
  });

  it('starts a new count after the lockout', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);
    const keypad = await storeFailures(site, 5, 1);
    await keypad.update({ lockedUntil: new Date() });

    await enterIncorrectCodes(site, 4);

    expect(await enterCode(site, pin.code)).toBe('granted');
  });
});

describe('twenty incorrect codes', () => {
  it.each([
    [59, '4829135', 'locked'],
    [59, '48291357', 'granted'],
    [61, '4829135', 'granted'],
  ])('within %i minutes, the valid PIN %s gives %s', async (ageMinutes, code, expectedResult) => {
    const site = await createManagedSite();
    await postPin(site, { code });
    await storeFailures(site, 19, ageMinutes);

    await enterIncorrectCodes(site, 1);

    expect(await enterCode(site, code)).toBe(expectedResult);
  });

  it('emails the admins', async () => {
    const site = await createManagedSite();
    await storeFailures(site, 19, 30);

    await enterIncorrectCodes(site, 1);

    expect((await backend.mailbox.waitForMail(site.admin.email)).subject).toBe(
      'Repeated wrong PINs at Front door',
    );
  });

  it('accepts a short PIN again after the restriction', async () => {
    const site = await createManagedSite();
    await postPin(site, { code: '4829' });
    await Keypad.create({ entranceId: site.entrance.id, restrictedUntil: new Date() });

    expect(await enterCode(site, '4829')).toBe('granted');
  });
});
