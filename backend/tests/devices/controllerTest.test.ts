import { describe, expect, it } from 'vitest';
import { createEntrance } from '../../../test/support/factories';
import { waitUntil } from '../../../test/support/waitUntil';
import { Organisation } from '../../src/models/accounts';
import { AccessEvent } from '../../src/models/logs';
import { createInstallation, postClaim } from '../support/devices';
import { createAdministeredProperty } from '../support/sites';
import { backend, requestAs, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

const CLOCK_ITEM = { name: 'Clock', status: 'passed', detail: 'Matches the server' };

async function createTestableInstallation(items = [CLOCK_ITEM]) {
  const installation = await createInstallation({ requireNearby: true, lat: 51.5, lng: 0 });
  const { controller, engineer, path, property } = installation;
  controller.commandHandlers['test:run'] = () => ({ items });
  return {
    ...installation,
    organisation: await Organisation.findByPk(property.orgId, { rejectOnEmpty: true }),
    postTest: (body?: object) => requestAs(engineer).post(`${path}/tests`).send(body),
  };
}

describe('the report', () => {
  it("is stored with the controller's items", async () => {
    const { postTest, admin, path } = await createTestableInstallation();
    await postTest();

    const { body } = await requestAs(admin).get(`${path}/tests`);

    expect(body.items).toMatchObject([
      {
        runByName: 'Elena Rossi',
        items: [CLOCK_ITEM, { name: 'Relay 1 pulse', status: 'skipped' }],
      },
    ]);
  });

  it.each([
    ['passed', true],
    ['warning', true],
    ['failed', false],
  ])('with a %s item has passed = %s', async (status, expectedPassed) => {
    const { postTest } = await createTestableInstallation([{ ...CLOCK_ITEM, status }]);

    expect((await postTest()).body.passed).toBe(expectedPassed);
  });

  it('fails for an offline controller', async () => {
    const { postTest, controller, admin, path } = await createTestableInstallation();
    controller.close();
    await waitUntil(async () => (await requestAs(admin).get(path)).body.status === 'offline');

    const response = await postTest({ pulseRelays: true });

    expect(response).toMatchObject({
      status: 201,
      body: { passed: false, items: [{ detail: 'The controller is offline' }] },
    });
  });

  it('is hidden from the next organisation', async () => {
    const { postTest, credentials, admin, path } = await createTestableInstallation();
    const { body: report } = await postTest();
    await requestAs(admin).delete(path);
    const otherOrganisation = await createAdministeredProperty();
    await postClaim(otherOrganisation.admin, credentials, otherOrganisation.property);

    const { body } = await otherOrganisation.agent.get(`${path}/tests/${report.id}`);

    expect(body.error.message).toBe('Test report not found.');
  });
});

describe('the relays', () => {
  it('are not pulsed by default', async () => {
    const { postTest, controller } = await createTestableInstallation();

    await postTest().expect(201);

    expect(controller.listEvents('relay:pulse')).toEqual([]);
  });

  it('are each pulsed and logged, for an engineer with no grant or location', async () => {
    const { postTest, controller, credentials, property } = await createTestableInstallation();
    await createEntrance(property, { name: 'Gate', controllerId: credentials.id, relay: 2 });

    await postTest({ pulseRelays: true });

    expect(controller.pulsedCommandIds.size).toBe(2);
    expect(
      await AccessEvent.findAll({
        where: { orgId: property.orgId },
        order: ['entranceName'],
        raw: true,
      }),
    ).toMatchObject([
      { entranceName: 'Front door', userName: 'Elena Rossi', result: 'granted' },
      { entranceName: 'Gate', userName: 'Elena Rossi', result: 'granted' },
    ]);
  });

  it.each([
    ['pulsed', 'passed', 'Unlocked Front door'],
    ['failed', 'failed', 'Front door did not unlock'],
    ['unknown', 'failed', 'Front door did not confirm that it unlocked'],
  ])('with the result %s give a %s item', async (relayStatus, status, detail) => {
    const { postTest, controller } = await createTestableInstallation();
    controller.commandHandlers['relay:pulse'] = () => ({ status: relayStatus });

    const { body } = await postTest({ pulseRelays: true });

    expect(body.items[1]).toEqual({ name: 'Relay 1 pulse', status, detail });
  });

  it('are not pulsed if the controller returns no results', async () => {
    const { postTest, controller } = await createTestableInstallation([]);

    const { body } = await postTest({ pulseRelays: true });

    expect(body.passed).toBe(false);
    expect(controller.listEvents('relay:pulse')).toEqual([]);
  });

  it('are not pulsed by a request that arrives late', async () => {
    const { postTest } = await createTestableInstallation();

    const { body } = await postTest({ pulseRelays: true, sentAt: new Date(Date.now() - 11_000) });

    expect(body.error.code).toBe('request_expired');
  });

  it('are not pulsed by an unlock request that sets isControllerTest', async () => {
    const { engineer, entrance } = await createTestableInstallation();

    const { body } = await postUnlock(engineer, entrance, { isControllerTest: true });

    expect(body.error.code).toBe('denied_scope');
  });
});

describe('the email', () => {
  async function createReport(deliveryStatus: 'sent' | 'failed') {
    const { postTest, organisation, engineer, path } = await createTestableInstallation();
    if (deliveryStatus === 'failed') {
      backend.mailbox.refusedRecipients.add(organisation.reportEmail);
    }
    const agent = requestAs(engineer);
    const reportPath = `${path}/tests/${(await postTest()).body.id}`;
    await waitUntil(
      async () => (await agent.get(reportPath)).body.deliveryStatus === deliveryStatus,
    );
    return { agent, organisation, reportPath };
  }

  it('lists each item for reportEmail', async () => {
    const { postTest, organisation, credentials } = await createTestableInstallation();

    await postTest();

    const mail = await backend.mailbox.waitForMail(organisation.reportEmail);
    expect(mail.subject).toBe(`Test passed: controller ${credentials.serial} at Riverside`);
    expect(mail.text).toContain('- Passed: Clock — Matches the server');
  });

  it('is resent to the corrected reportEmail after a failed delivery', async () => {
    const { agent, organisation, reportPath } = await createReport('failed');
    await organisation.update({ reportEmail: 'corrected@example.com' });

    await agent.post(`${reportPath}/resend`);

    await expect.poll(async () => (await agent.get(reportPath)).body.deliveryStatus).toBe('sent');
    expect(backend.mailbox.listMail('corrected@example.com')).toHaveLength(1);
  });

  it('is not resent once it has been delivered', async () => {
    const { agent, reportPath } = await createReport('sent');

    const { body } = await agent.post(`${reportPath}/resend`);

    expect(body.deliveryStatus).toBe('sent');
  });
});
