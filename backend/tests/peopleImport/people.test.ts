import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createProperty, createUnit } from '../../../test/support/factories';
import { AccessGrant } from '../../src/models/grants';
import { getPerson } from '../support/people';
import {
  createImportSite,
  findPerson,
  HEADER,
  importFile,
  previewFile,
} from '../support/peopleImport';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

let site;
beforeEach(async () => {
  site = await createImportSite();
});

describe('a new person', () => {
  it('becomes a resident with the unit, grant and dates of the row', async () => {
    const row = `Zoë O'Neil,${site.email},Block A,Flat 12,Residents,01/02/2027,31/01/2028`;

    await importFile(site, [HEADER, row], { dateOrder: 'dayFirst' });

    expect(await findPerson(site, site.email)).toMatchObject({
      name: "Zoë O'Neil",
      role: 'resident',
      unitNames: ['Flat 12'],
      grants: [{ entranceGroupId: site.group.id, validTo: null }],
      moveInDate: '2027-02-01',
      moveOutDate: '2028-01-31',
    });
  });

  it('keeps the name that another organisation gave the same user', async () => {
    const otherProperty = await createProperty();
    const member = await createMember(otherProperty, 'admin', { name: 'Sam Taylor' });

    await importFile(site, [HEADER, `S. T.,${member.email}`]);

    const account = (await requestAs(member).get('/me')).body;
    expect([account.user.name, account.memberships.length]).toEqual(['Sam Taylor', 2]);
  });

  it.each([
    ['Ann,', 'The email is missing. Each person needs one to sign in.'],
    [
      'Ann,ann@example',
      'Email “ann@example” is not valid. Enter an email address, such as name@example.com.',
    ],
    [',ann@example.com', 'The name is missing. A new person needs one.'],
    ['"Ann\nBob",ann@example.com', 'Name “Ann\nBob” is not valid. Use a single line of text.'],
    [
      'Ann,ann@example.com,,,,2027-03-25,2027-03-24',
      'The move-out date, 24 Mar 2027, is before the move-in date, 25 Mar 2027. Correct one of them.',
    ],
    [
      'Lee, Ann,ann@example.com,Block A,1,Residents,2027-03-25,2028-03-24',
      'This row has more cells than there are column headings. Put quotation marks around text that contains a comma or semicolon.',
    ],
  ])('is rejected in the row %j', async (row, expectedCause) => {
    const preview = await previewFile(site, [HEADER, row]);

    expect(preview.rows).toMatchObject([
      { rowNumber: 2, outcome: 'rejected', details: [expectedCause] },
    ]);
  });

  it("does not infer dateOrder from another row's date", async () => {
    const preview = await previewFile(site, [
      'Name,Email,Move in',
      'Ann,ann@example.com,25/02/2027',
      'Bob,bob@example.com,01/02/2027',
    ]);

    expect(preview).toMatchObject({
      needsDateOrder: true,
      rows: [{ outcome: 'created' }, { outcome: 'rejected' }],
    });
  });
});

describe('a person on several rows', () => {
  it('gets the units of all of them', async () => {
    await importFile(site, [HEADER, `Ann,${site.email},,1`, `,${site.email.toUpperCase()},,2`]);

    expect((await findPerson(site, site.email)).unitNames).toEqual(['1', '2']);
  });

  it.each([
    [
      'Bob,ann@example.com',
      'An earlier row with this email has another name, Ann. Each person needs their own email.',
    ],
    [
      'Ann,ann@example.com,,,,,2029-01-31',
      'An earlier row with this email has another move-out date, 31 Jan 2028. A person has only one.',
    ],
  ])('is rejected on every row if the second is %j', async (secondRow, expectedCause) => {
    const preview = await previewFile(site, [
      HEADER,
      'Ann,ann@example.com,,,,,2028-01-31',
      secondRow,
    ]);

    expect(preview.rows).toMatchObject([
      {
        outcome: 'rejected',
        details: ['Row 3 has the same email and is rejected. Correct that row.'],
      },
      { outcome: 'rejected', details: [expectedCause] },
    ]);
  });
});

describe('an existing member', () => {
  it('is previewed with old and new values', async () => {
    const member = await createMember(site, 'resident', { moveOutDate: '2028-01-31' });
    await createUnit(site, '1', [member]);
    await createUnit(site, '2');

    const preview = await previewFile(site, [HEADER, `Sam Reid,${member.email},,2,,,2029-01-31`]);

    expect(preview.rows[0]).toMatchObject({
      outcome: 'updated',
      details: [
        'Unit: Flat 2 (Riverside, Block A), as well as Flat 1',
        'Name: Sam Taylor → Sam Reid',
        'Move-out date: 31 Jan 2028 → 31 Jan 2029',
      ],
    });
  });

  it('is previewed with their unit at a site that the file does not name', async () => {
    const member = await createMember(site, 'resident');
    await createUnit(await createProperty({ orgId: site.orgId, name: 'Old Mill' }), '9', [member]);

    const preview = await previewFile(site, [
      'Name,Email,Site,Unit',
      `,${member.email},Riverside,2`,
    ]);

    expect(preview.rows[0].details).toContain('Unit: 2 (Riverside, Block A), as well as Flat 9');
  });

  it('keeps the stored values of blank cells', async () => {
    const fields = { moveInDate: '2020-05-01', entranceIds: [site.entrance.id] };
    const member = await createMember(site, 'resident', fields);
    await createUnit(site, '1', [member]);

    await importFile(site, [HEADER, `,${member.email},,,,,2029-01-31`]);

    expect(await getPerson(site.admin, member)).toMatchObject({
      name: 'Sam Taylor',
      unitNames: ['Flat 1'],
      grants: [{ entranceId: site.entrance.id }],
      moveInDate: '2020-05-01',
      moveOutDate: '2029-01-31',
    });
  });

  it('sees their new name in their own account', async () => {
    const member = await createMember(site, 'resident');

    await importFile(site, [HEADER, `Sam Reid,${member.email}`]);

    expect((await requestAs(member).get('/me')).body.user.name).toBe('Sam Reid');
  });

  it('keeps the window of a stored grant of the same group', async () => {
    const { membershipId, email } = await createMember(site, 'resident');
    const validTo = new Date('2030-01-01T00:00:00Z');
    await AccessGrant.create({ membershipId, entranceGroupId: site.group.id, validTo });

    await importFile(site, [HEADER, `,${email},,,Residents`]);

    expect((await findPerson(site, email)).grants).toMatchObject([
      { validTo: '2030-01-01T00:00:00.000Z' },
    ]);
  });

  it('is rejected if the move-in date follows the stored move-out date', async () => {
    const member = await createMember(site, 'resident', { moveOutDate: '2021-01-31' });

    const preview = await previewFile(site, [HEADER, `,${member.email},,,,2027-03-25`]);

    expect(preview.rows[0].details).toEqual([
      'The move-out date, 31 Jan 2021, is before the move-in date, 25 Mar 2027. Correct this row, or the date saved in People.',
    ]);
  });

  it.each([
    ['admin', 'admin'],
    ['operator', 'operator'],
    ['engineer', 'engineer'],
    ['resident', 'resident'],
    ['guest', 'resident'],
  ] as const)('with the role %s has the role %s afterwards', async (role, expectedRole) => {
    const member = await createMember(site, role);

    await importFile(site, ['Name,Email,Unit,Role', `Sam Taylor,${member.email},1,admin`]);

    expect(await getPerson(site.admin, member)).toMatchObject({
      role: expectedRole,
      unitNames: ['1'],
    });
  });

  it("is previewed with a guest's change of role", async () => {
    const guest = await createMember(site, 'guest');

    const preview = await previewFile(site, [HEADER, `Sam Taylor,${guest.email}`]);

    expect(preview.rows).toMatchObject([
      { outcome: 'updated', details: ['Role: Guest → Resident'] },
    ]);
  });

  it('is rejected if they are staff and the row has a move date', async () => {
    const engineer = await createMember(site, 'engineer');

    const preview = await previewFile(site, [HEADER, `,${engineer.email},,,Residents,,2028-01-31`]);

    expect(preview.rows[0].details).toEqual([
      'This person’s role is Engineer, and only residents have move dates. Clear the dates in this row.',
    ]);
  });
});
