import { IMPORT_TEMPLATE } from '@foyer/contract/peopleImport';
import { beforeAll, describe, expect, it } from 'vitest';
import { createImportSite, HEADER, postPreview, previewFile } from '../support/peopleImport';
import { setUpBackend } from '../support/testBackend';

setUpBackend();

const ROW = 'Zoë Müller,zoe@example.com,Block A,Flat 12,Residents,2027-03-25,2028-03-24';
const FILE = `${HEADER}\n${ROW}\n`;
const SAVE_ADVICE = 'In your spreadsheet, choose Save As, then “CSV UTF-8”.';
const ENCODING_MESSAGE = `This file is not UTF-8 text. It may be UTF-16, an older encoding or an .xls workbook. ${SAVE_ADVICE}`;

let site;
beforeAll(async () => {
  site = await createImportSite();
});

function reverseColumns(line) {
  return line.split(',').reverse().join(',');
}

describe('accepted files', () => {
  it.each([
    ['commas and LF line endings', FILE],
    ["the template's header", IMPORT_TEMPLATE + ROW],
    ['semicolons', FILE.replaceAll(',', ';')],
    ['tabs', FILE.replaceAll(',', '\t')],
    ['tabs and an empty first column', FILE.replaceAll(',', '\t').replace(/^/gm, '\t')],
    ['pipes', FILE.replaceAll(',', '|')],
    ['a sep= line', `sep=;\n${FILE.replaceAll(',', ';')}`],
    ['a byte-order mark', `\uFEFF${FILE}`],
    ['CRLF line endings', FILE.replaceAll('\n', '\r\n')],
    ['CR line endings', FILE.replaceAll('\n', '\r')],
    ['quoted cells', FILE.replace(/[^,\n]+/g, '"$&"')],
    ['spaces before quoted cells', FILE.replace(/[^,\n]+/g, ' "$&"')],
    ['padded cells', FILE.replaceAll(',', ' ,\u00a0')],
    ['an upper-case header', [HEADER.toUpperCase(), ROW]],
    ['a snake_case header', [HEADER.replace(/[ -]/g, '_'), ROW]],
    [
      'synonyms',
      [
        'Tenant name,E-mail address,Block,Flat no.,Access group,Lease start,Lease end (optional)',
        ROW,
      ],
    ],
    ['another column order', [HEADER, ROW].map(reverseColumns)],
    ['first and last names', FILE.replace('Name', 'First name,Last name').replace('Zoë ', 'Zoë,')],
    ['a name and a surname', FILE.replace('Name', 'Name,Surname').replace('Zoë ', 'Zoë,')],
    ['blank rows', ['', HEADER, ',,,,,,', ' ', ROW, '', ',,,,,,']],
    ['title rows', ['"Riverside", residents; March', '', HEADER, ROW]],
    ['a repeated header', [HEADER, ROW, HEADER]],
    ['trailing empty columns', FILE.replaceAll('\n', ',,,\n')],
    ['decomposed accents', FILE.normalize('NFD')],
    ['an email in capitals', FILE.replace('zoe@example', 'Zoe@EXAMPLE')],
    ['an email with a display name', FILE.replace('zoe@example.com', 'Zoë <zoe@example.com>')],
    ['a mailto link', FILE.replace('zoe@', 'mailto:zoe@')],
    ['a zero-width space', FILE.replace('.com', '.com\u200b')],
    ['an abbreviated building', FILE.replace('Block A', 'a')],
  ])('reads a file with %s', async (_form, content) => {
    const preview = await previewFile(site, content);

    expect(preview.rows).toMatchObject([
      {
        outcome: 'created',
        name: 'Zoë Müller',
        email: 'zoe@example.com',
        details: [
          'Unit: Flat 12 (Riverside, Block A)',
          'New unit, dial code 12',
          'Access: Residents (Riverside)',
          'Move-in date: 25 Mar 2027',
          'Move-out date: 24 Mar 2028',
        ],
      },
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const preview = await previewFile(site, ['"A title on\ntwo lines"', '', HEADER, ',,', ROW]);

    expect(preview.rows[0].rowNumber).toBe(5);
  });

  it('lists the columns that it ignores', async () => {
    const preview = await previewFile(site, [`${HEADER},Role,Phone`, `${ROW},admin,0123`]);

    expect(preview.ignoredColumns).toEqual(['Role', 'Phone']);
  });

  it('reads placeholders as blank cells', async () => {
    const preview = await previewFile(site, [HEADER, 'Zoë,zoe@example.com,-,N/A,none,NULL,#N/A']);

    expect(preview.rows).toMatchObject([{ outcome: 'created', details: [] }]);
  });

  it('reads 20,000 rows', async () => {
    const preview = await previewFile(
      site,
      `Name,Email\n${'Zoë,zoe@example.com\n'.repeat(20_000)}`,
    );

    expect(preview.rowCounts).toEqual({ created: 1, updated: 0, unchanged: 19_999, rejected: 0 });
  });
});

describe('refused files', () => {
  it.each([
    [
      'a row with 16,385 cells',
      [HEADER, ROW + ','.repeat(16_378)],
      `Row 2 has more cells than a spreadsheet can hold. ${SAVE_ADVICE}`,
    ],
    ['Windows-1252 text', Buffer.from(FILE, 'latin1'), ENCODING_MESSAGE],
    ['UTF-16 text', Buffer.from(`\uFEFF${FILE}`, 'utf16le'), ENCODING_MESSAGE],
    [
      'UTF-16 text without a byte-order mark',
      Buffer.from(HEADER, 'utf16le'),
      `This file has characters that are not text. It may be UTF-16. ${SAVE_ADVICE}`,
    ],
    [
      'an .xlsx workbook',
      Buffer.from('504b03041400060008', 'hex'),
      `This is a workbook, such as an .xlsx file, and not a CSV file. ${SAVE_ADVICE}`,
    ],
    [
      'a file without a header',
      ROW,
      'No row has the column headings Name and Email. Add them above the people, or start from the template.',
    ],
    [
      'the empty template',
      IMPORT_TEMPLATE,
      'This file has nothing below its column headings. Add a row for each person.',
    ],
    [
      'two email columns',
      [`${HEADER},E-mail`, ROW],
      'The columns “Email” and “E-mail” mean the same. Remove or rename one of them.',
    ],
    [
      'an unclosed quotation mark',
      [HEADER, ROW, `"${ROW}`, ROW],
      'Row 3 has a quotation mark (") that is never closed, or far too much text. Correct it and save the file again.',
    ],
    [
      '20,001 rows',
      `Name,Email\n${'Zoë\n'.repeat(20_001)}`,
      'This file has more than 20,000 rows. Split it into smaller files.',
    ],
    [
      '5 MB and one byte',
      Buffer.alloc(5_242_881, 'a'),
      'This file is larger than 5 MB. Split it into smaller files.',
    ],
  ])('names the cause for %s', async (_form, content, message) => {
    const response = await postPreview(site, content).expect(422);

    expect(response.body.error.details).toEqual([{ field: 'contentBase64', message }]);
  });
});
