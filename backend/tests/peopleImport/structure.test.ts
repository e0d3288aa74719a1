import { beforeEach, describe, expect, it } from 'vitest';
import { createProperty, createUnit } from '../../../test/support/factories';
import { Building, EntranceGroup, Unit } from '../../src/models/properties';
import {
  createImportSite,
  findPerson,
  HEADER,
  importFile,
  previewFile,
} from '../support/peopleImport';
import { setUpBackend } from '../support/testBackend';

setUpBackend();

let site;
beforeEach(async () => {
  site = await createImportSite();
});

/** Previews one new person with `cells`, which are keyed by column heading. */
async function previewRow(cells) {
  const header = ['Name', 'Email', ...Object.keys(cells)].join(',');
  const row = ['Ann', site.email, ...Object.values(cells)].join(',');
  return (await previewFile(site, [header, row])).rows[0];
}

function listUnits() {
  const { siteId } = site;
  return Unit.findAll({ where: { siteId }, attributes: ['name', 'dialCode'], raw: true });
}

describe('units', () => {
  it.each(['7A', 'flat 7a', 'Apt. 7 A', '#7-A', '07A', 'Flat No. 7A'])(
    'matches %s to the stored Flat 7A',
    async (name) => {
      const unit = await createUnit(site, '7A');

      await importFile(site, [HEADER, `Ann,${site.email},Block A,${name}`]);

      expect((await findPerson(site, site.email)).unitIds).toEqual([unit.id]);
    },
  );

  it.each([
    ['Flat 12a', 'Flat 12a', '12A'],
    ['Suite 3.01', 'Suite 3.01', '301'],
    ['2/1', '2/1', '21'],
    ['="007"', '007', '007'],
    ['12.0', '12', '12'],
    ['"1,204"', '1204', '1204'],
  ])(
    'creates the vacant unit %s with the name %s and the dial code %s',
    async (cell, name, dialCode) => {
      await importFile(site, [HEADER, `,,Block A,${cell}`]);

      expect(await listUnits()).toEqual([{ name, dialCode }]);
    },
  );

  it("creates one unit for two occupants, with the dial code of the second one's row", async () => {
    await importFile(site, [
      'Name,Email,Unit,Dial code',
      `Ann,${site.email},Penthouse,`,
      `Bob,bob.${site.email},penthouse,900`,
    ]);

    expect(await listUnits()).toEqual([{ name: 'penthouse', dialCode: '900' }]);
    expect((await findPerson(site, site.email)).unitNames).toEqual(['penthouse']);
  });

  it('creates Unit 1 beside the stored Flat 1', async () => {
    await createUnit(site, '1');

    await importFile(site, ['Name,Email,Unit,Dial code', `Ann,${site.email},Unit 1,901`]);

    expect((await findPerson(site, site.email)).unitNames).toEqual(['Unit 1']);
  });

  it('creates no unit for a rejected row', async () => {
    await importFile(site, [HEADER, `,${site.email},Block A,12`]);

    expect(await listUnits()).toEqual([]);
  });

  it('rejects a new unit whose dial code is used in another building of the site', async () => {
    await Building.create({ siteId: site.siteId, name: 'Block B' });

    const preview = await previewFile(site, [HEADER, ',,Block A,1', ',,Block B,1']);

    expect(preview.rows[1].details).toEqual([
      '1 (Riverside, Block A) already has the dial code 1. Give the new unit “1” its own in a Dial code column.',
    ]);
  });
});

describe('buildings', () => {
  it('rejects a name that exists at two sites', async () => {
    await createProperty({ orgId: site.orgId, name: 'Old Mill' });

    expect((await previewRow({ Building: 'Block A', Unit: '1' })).details).toEqual([
      'There is more than one building called “Block A”, at different sites. Name the site in a Site column.',
    ]);
  });

  it('selects the building by the Site column', async () => {
    await createProperty({ orgId: site.orgId, name: 'Côte Mill' });

    const row = await previewRow({ Site: 'cote mill', Building: 'Block A', Unit: '1' });

    expect(row.details[0]).toBe('Unit: 1 (Côte Mill, Block A)');
  });

  it('rejects a unit without a building if the organisation has several', async () => {
    await Building.create({ siteId: site.siteId, name: 'Block B' });

    expect((await previewRow({ Unit: '1' })).details).toEqual([
      'Unit “1” has no building. Name it in a Building column.',
    ]);
  });
});

describe('entrance groups', () => {
  it.each([
    ['Gym', '"residents, gym"', ['Access: Residents (Riverside)', 'Access: Gym (Riverside)']],
    ['Gym, pool', '"Gym, pool"', ['Access: Gym, pool (Riverside)']],
  ])('resolves the group %s in the cell %s', async (name, cell, expectedDetails) => {
    await EntranceGroup.create({ siteId: site.siteId, name });

    expect((await previewRow({ 'Entrance group': cell })).details).toEqual(expectedDetails);
  });

  it("does not resolve another organisation's group", async () => {
    await EntranceGroup.create({ siteId: (await createProperty()).siteId, name: 'Vault' });

    expect((await previewRow({ 'Entrance group': 'Vault' })).outcome).toBe('rejected');
  });

  it('counts the new people who have none', async () => {
    const preview = await previewFile(site, [
      HEADER,
      'Ann,ann@example.com,,,Residents',
      'Bob,bob@example.com',
    ]);

    expect(preview.personWithoutAccessCount).toBe(1);
  });
});

it.each([
  [
    { Site: 'Hilltop' },
    'There is no site called “Hilltop”. Check the spelling, or add it in Sites first.',
  ],
  [
    { Building: 'Block Z' },
    'There is no building called “Block Z”. Check the spelling, or add it in Sites first.',
  ],
  [
    { Building: 'Block A', Group: 'Gym' },
    'There is no entrance group called “Gym” at Riverside. Check the spelling, or add it in Sites first.',
  ],
  [
    { Unit: 'Penthouse' },
    'The new unit “Penthouse” has no number for visitors to dial. Give it one in a Dial code column.',
  ],
  [
    { Unit: '01-Feb' },
    'Unit “01-Feb” looks as if the spreadsheet has changed it. Format the column as text and type it again.',
  ],
  [
    { Unit: 'Office 4' },
    'Flat 4 (Riverside, Block A) already has the dial code 4. Give the new unit “Office 4” its own in a Dial code column.',
  ],
  [
    { Unit: '4', 'Dial code': '104' },
    'Flat 4 (Riverside, Block A) has the dial code 4, not 104. Correct this row, or change the code in Sites.',
  ],
])('rejects a row with %j', async (cells, expectedCause) => {
  await createUnit(site, '4');

  expect(await previewRow(cells)).toMatchObject({ outcome: 'rejected', details: [expectedCause] });
});
