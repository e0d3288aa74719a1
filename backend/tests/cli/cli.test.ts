import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from '../../../test/support/createTestDirectory';
import { createController } from '../../../test/support/factories';
import { runCli } from '../../../test/support/runCli';
import { Membership } from '../../src/models/accounts';
import { Controller } from '../../src/models/devices';
import { postClaim } from '../support/devices';
import { createAdministeredProperty } from '../support/sites';
import { backend, connectController, setUpBackend } from '../support/testBackend';

setUpBackend();

function runCommand(...args: string[]) {
  return runCli(backend.context.config.DATABASE_URL, args);
}

function provisionSerial(serial: string, ...args: string[]) {
  return runCommand('provision-controller', '--serial', serial, '--model', 'Connector', ...args);
}

it('prints the usage for an unknown command', async () => {
  expect(await runCommand('delete')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

describe('create-organisation', () => {
  it('creates the organisation and its admin', async () => {
    const { stdout } = await runCommand(
      'create-organisation',
      '--name=Acme',
      '--admin-name=Ada',
      '--admin-email=Ada@Example.com',
    );

    const { id: orgId, ...fields } = JSON.parse(stdout);
    expect(fields).toEqual({ name: 'Acme', adminEmail: 'ada@example.com' });
    expect(await Membership.findAll({ where: { orgId }, raw: true })).toMatchObject([
      { name: 'Ada', role: 'admin' },
    ]);
  });

  it('names each missing or invalid option', async () => {
    const { stderr } = await runCommand('create-organisation', '--name=Acme', '--admin-email=ada');

    expect(stderr).toContain('--admin-name: is required\n--admin-email: Enter an email address');
  });
});

describe('provision-controller', () => {
  it('prints a secret that authenticates and a label that claims', async () => {
    const { property, admin } = await createAdministeredProperty();
    const credentials = JSON.parse((await provisionSerial('fc-100')).stdout);
    await connectController(credentials);

    const { body } = await postClaim(admin, credentials, property);

    expect(body).toMatchObject({ serial: 'FC-100', model: 'Connector', status: 'online' });
  });

  it('rejects an existing serial and preserves its label file', async () => {
    const { serial } = await createController({ siteId: null });
    const labelFile = join(createTestDirectory(), 'label.png');
    await writeFile(labelFile, 'original');

    const { stderr } = await provisionSerial(serial, '--label-file', labelFile);

    expect(stderr).toContain('already exists');
    expect(await readFile(labelFile, 'utf8')).toBe('original');
  });

  it('leaves no label file after a failure', async () => {
    const { serial } = await createController({ siteId: null });
    const outputDirectory = createTestDirectory();

    await provisionSerial(serial, '--label-file', join(outputDirectory, 'label.png'));

    expect(await readdir(outputDirectory)).toEqual([]);
  });

  it('provisions nothing if the label file cannot be written', async () => {
    const labelFile = join(createTestDirectory(), 'missing', 'label.png');

    const { stderr } = await provisionSerial('FC-200', '--label-file', labelFile);

    expect(stderr).toContain('ENOENT');
    expect(await Controller.count({ where: { serial: 'FC-200' } })).toBe(0);
  });
});
