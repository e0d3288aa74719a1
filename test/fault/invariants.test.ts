import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { Call } from '../../backend/src/models/calls';
import { GuestInvite } from '../../backend/src/models/grants';
import { AccessEvent } from '../../backend/src/models/logs';
import { createSequelize, selectRows } from '../../backend/src/core/database';
import { sendCallStart } from '../../backend/tests/support/calls';
import { connectController, connectPhone } from '../../backend/tests/support/testBackend';
import { postUnlock } from '../../backend/tests/support/unlock';
import { createTemporaryDatabase } from '../../dev/server/database';
import { BackendProcess } from '../support/BackendProcess';
import { Cluster } from './support/Cluster';
import { runFaults } from './support/faults';

/** Exceeds the ring timeout, and the backoff of a mail's last attempt. */
const POLL_OPTIONS = { timeout: 90_000, interval: 250 };

const SENT_INVITES_SQL = `
  SELECT u.email FROM guest_invites i
  JOIN memberships m ON m.id = i.membership_id JOIN users u ON u.id = m.user_id
  WHERE i.delivery_status = 'sent'`;

const cluster = new Cluster();

beforeAll(async () => {
  await cluster.start();
  await runFaults(cluster);
});
afterAll(() => cluster.stop());

function listPulsedIdsBySite() {
  return Promise.all(cluster.sites.map(({ connector }) => connector.listPulsedCommandIds()));
}

async function listEventIds(results) {
  return (await AccessEvent.findAll({ where: { result: results } })).map((event) => event.id);
}

function listMissingItems(expectedItems, actualItems) {
  return expectedItems.filter((item) => !actualItems.includes(item));
}

describe('after an SMTP outage, a database outage, a killed node, a restart and a suspended controller', () => {
  it('has granted at least 2,000 unlocks', async () => {
    expect(await AccessEvent.count({ where: { result: 'granted' } })).toBeGreaterThanOrEqual(2000);
  });

  it('has rung for at least 200 calls', async () => {
    expect(await Call.count()).toBeGreaterThanOrEqual(200);
  });

  it('has pulsed no command twice', async () => {
    const pulseCounts = await Promise.all(
      cluster.sites.map(({ connector }) => connector.getPulseCount()),
    );

    expect(pulseCounts).toEqual((await listPulsedIdsBySite()).map((ids) => ids.length));
  });

  it('has one command for each requestId', async () => {
    expect(await AccessEvent.count({ distinct: true, col: 'request_id' })).toBe(
      await AccessEvent.count(),
    );
  });

  it('has a granted or unconfirmed AccessEvent for every pulse', async () => {
    const eventIds = await listEventIds(['granted', 'unconfirmed']);

    expect(listMissingItems((await listPulsedIdsBySite()).flat(), eventIds)).toEqual([]);
  });

  it('has a pulse for every granted AccessEvent', async () => {
    const eventIds = await listEventIds(['granted']);

    expect(listMissingItems(eventIds, (await listPulsedIdsBySite()).flat())).toEqual([]);
  });

  it('has no call that is still ringing or answered', async () => {
    await expect.poll(() => Call.count({ where: { endedAt: null } }), POLL_OPTIONS).toBe(0);
  });

  it('shows every invite as sent or failed', async () => {
    await expect
      .poll(() => GuestInvite.count({ where: { deliveryStatus: 'pending' } }), POLL_OPTIONS)
      .toBe(0);
  });

  it('has delivered every invite that is shown as sent', async () => {
    const sentEmails = (await selectRows(cluster, SENT_INVITES_SQL, {})).map(({ email }) => email);
    const deliveredEmails = cluster.mailbox.messages.map(({ to }) => to);

    expect(sentEmails).not.toEqual([]);
    expect(listMissingItems(sentEmails, deliveredEmails)).toEqual([]);
  });
});

describe('a pg_dump of that database, restored into an empty one', () => {
  let database;
  let node;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    node = new BackendProcess({ DATABASE_URL: database.url, SMTP_URL: cluster.smtpUrl });
    const dump = execFileSync('pg_dump', ['--format=custom', cluster.database.url], {
      maxBuffer: Infinity,
    });
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`], {
      input: dump,
    });
    await node.start();
  });
  afterAll(() => node.stop().finally(database.dropDatabase));

  it('has every AccessEvent', async () => {
    const sequelize = createSequelize(database.url);
    onTestFinished(() => sequelize.close());

    expect(await selectRows({ sequelize }, 'SELECT id FROM access_events', {})).toHaveLength(
      await AccessEvent.count(),
    );
  });

  it('unlocks with an existing session and controller', async () => {
    const [{ controller, admin, entrance }] = cluster.sites;
    await connectController(controller, node);

    expect((await postUnlock(admin, entrance, {}, node)).body.result).toBe('granted');
  });

  it('rings an existing session', async () => {
    const [{ controller, admin }] = cluster.sites;
    const phone = await connectPhone(admin, node);

    await sendCallStart(await connectController(controller, node));

    expect(await phone.waitForEvent('call:ring')).toMatchObject({ entranceName: 'Front door' });
  });
});
