import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { User } from '../../src/models/accounts';
import { Session } from '../../src/models/credentials';
import { setSessionAge } from '../support/sessions';
import { enrolPhone } from '../support/signIn';
import { connectPhone, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

let resident;
beforeEach(async () => {
  resident = await createMember(await createProperty(), 'resident');
});

async function getAccountStatus(phone) {
  return (await requestAs(phone).get('/me')).status;
}

async function listItems(phone, path) {
  return (await requestAs(phone).get(path)).body.items;
}

it('does not store the token', async () => {
  const sessions = await Session.findAll({ where: { userId: resident.userId } });

  expect(sessions).toHaveLength(1);
  expect(JSON.stringify(sessions)).not.toContain(resident.token);
});

it.each([
  [360, 200],
  [370, 401],
])('after %i days without use, a request returns %i', async (dayCount, expectedStatus) => {
  await setSessionAge(resident, dayCount);

  expect(await getAccountStatus(resident)).toBe(expectedStatus);
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    await requestAs(resident).post('/auth/sign-out');

    expect(await getAccountStatus(resident)).toBe(401);
  });

  it('disconnects the socket', async () => {
    const { socket } = await connectPhone(resident);

    await requestAs(resident).post('/auth/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('with two enrolled phones', () => {
  let oldPhone, newPhone;
  beforeEach(async () => {
    await requestAs(resident).post('/auth/sign-out');
    oldPhone = await enrolPhone(resident.email, 'Old phone');
    newPhone = await enrolPhone(resident.email, 'New phone');
  });

  it.each(['/me/sessions', '/me/passkeys'])('GET %s marks the requesting phone', async (path) => {
    expect(await listItems(oldPhone, path)).toMatchObject([
      { phoneName: 'New phone', isCurrent: false },
      { phoneName: 'Old phone', isCurrent: true },
    ]);
  });

  it.each(['/me/sessions', '/me/passkeys'])(
    'DELETE %s/:id signs the other phone out',
    async (path) => {
      const [, oldItem] = await listItems(newPhone, path);

      await requestAs(newPhone).delete(`${path}/${oldItem.id}`);

      expect(await getAccountStatus(oldPhone)).toBe(401);
    },
  );

  it.each(['/me/sessions', '/me/passkeys'])(
    'revoke-other-phones leaves one item in %s',
    async (path) => {
      await requestAs(newPhone).post('/me/revoke-other-phones');

      expect(await listItems(newPhone, path)).toMatchObject([{ phoneName: 'New phone' }]);
    },
  );
});

describe('account deletion', () => {
  it('deletes the user', async () => {
    await requestAs(resident).delete('/me');

    expect(await User.findByPk(resident.userId)).toBeNull();
  });

  it("is refused for an organisation's last admin", async () => {
    const admin = await createMember(await createProperty(), 'admin');

    const response = await requestAs(admin).delete('/me');

    expect(response.body.error.code).toBe('last_admin');
  });
});
