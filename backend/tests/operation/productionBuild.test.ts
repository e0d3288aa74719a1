import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/database';
import { SmtpCatcher } from '../../../test/support/SmtpCatcher';
import { BackendProcess } from '../../../test/support/BackendProcess';

const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
const mailbox = new SmtpCatcher();
let database;
let node;

beforeAll(async () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'backend'], { stdio: 'pipe' });
  database = await createTemporaryDatabase();
  node = new BackendProcess(
    { DATABASE_URL: database.url, SMTP_URL: await mailbox.start() },
    scripts.start.split(' '),
  );
  await node.start();
});

afterAll(async () => {
  await node.stop();
  await Promise.all([mailbox.stop(), database.dropDatabase()]);
});

function requestEnrolmentCode(email) {
  return supertest(node.url).post('/api/v1/auth/enrolment/code').send({ email });
}

describe('the built backend on an empty database', () => {
  it.each([
    ['/health', { status: 'ok' }],
    ['/ready', { status: 'ready' }],
  ])('serves %s', async (path, expectedBody) => {
    expect((await supertest(node.url).get(path)).body).toEqual(expectedBody);
  });

  it('mails a code to an admin whom the built CLI creates', async () => {
    const args =
      'backend/dist/cli/index.js create-organisation --name Estates --admin-name Sam --admin-email sam@example.com';
    execFileSync(process.execPath, args.split(' '), { env: { DATABASE_URL: database.url } });

    await requestEnrolmentCode('sam@example.com');

    expect((await mailbox.waitForMail('sam@example.com')).text).toMatch(/\b\d{4} ?\d{4}\b/);
  });

  it('contains only the source of backend and contract', () => {
    const { sources } = JSON.parse(readFileSync('backend/dist/index.js.map', 'utf8'));

    expect(sources.filter((path) => !/^\.\.\/(\.\.\/contract\/)?src\//.test(path))).toEqual([]);
  });

  it('exits and names a missing setting', () => {
    const result = spawnSync(process.execPath, ['backend/dist/index.js'], {
      env: {},
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DATABASE_URL: is required'),
    });
  });
});
