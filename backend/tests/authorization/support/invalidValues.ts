const UUID = '5b0c8f0e-3a52-4c7e-9d51-0e6f2a7b9c14';

function encodeCursor(...sortKey: string[]) {
  return Buffer.from(sortKey.join('\0')).toString('base64url');
}

const NUMBER_VALUES = { text: 'many', 'a huge number': 1e30, 'a huge negative number': -1e30 };

const BODY_VALUES_BY_TYPE = {
  string: {
    'a number': 12345678,
    'an object': { length: 1 },
    'a NUL character': 'a\0b',
    'a lone surrogate': 'a\ud800b',
    'over-long text': 'a'.repeat(100_001),
  },
  number: NUMBER_VALUES,
  integer: { ...NUMBER_VALUES, 'a fraction': 1.5, 'a 33-bit number': 2 ** 32 },
  boolean: { text: 'false' },
  array: { text: UUID, 'an over-long list': Array(1001).fill(UUID) },
  object: { text: 'text', 'a list': [] },
};

// A URL carries only text, which cannot hold a lone surrogate, and Node limits it to 16 kB.
const URL_VALUES_BY_TYPE = {
  string: { 'a NUL character': 'a\0b', 'over-long text': 'a'.repeat(2001) },
  integer: BODY_VALUES_BY_TYPE.integer,
};

const VALUES_BY_FORMAT = {
  uuid: { 'a malformed id': '5b0c8f0e' },
  date: { 'a nonexistent date': '2027-02-30', 'year 0': '0000-01-01', 'year 9999': '9999-12-31' },
  'date-time': {
    'a nonexistent date': '2027-02-30T00:00:00Z',
    'no offset': '2027-02-01T00:00:00',
    'year 0': '0000-01-01T00:00:00Z',
    'year 9999': '9999-12-31T23:59:59-23:59',
  },
};

/** Well-formed cursors with out-of-range keys. A list ordered by name accepts some. */
export const EXTREME_CURSORS = ['9'.repeat(10), '9'.repeat(30), '0000-01-01T00:00:00.000Z']
  .flatMap((key) => [
    [key],
    [key, key],
    ['2027-01-01T00:00:00.000Z', key],
    ['true', key],
    [key, key, key],
  ])
  .flatMap((keys) => [encodeCursor(...keys), encodeCursor(...keys, UUID)]);

const CURSOR_VALUES = {
  'a malformed cursor': 'not a cursor',
  'a cursor with a malformed id': encodeCursor('2027-01-01T00:00:00.000Z', 'not-an-id'),
  'a cursor with too many keys': encodeCursor('0', '0', '0', '0', '0', '0', UUID),
};

/** Returns values that no field of the kind may accept, each with a description. */
export function listInvalidValues({ field, type, format }) {
  const valuesByType = field.startsWith('body.') ? BODY_VALUES_BY_TYPE : URL_VALUES_BY_TYPE;
  if (!valuesByType[type]) throw new Error(`No invalid values exist for ${field} of type ${type}`);
  return Object.entries({
    ...valuesByType[type],
    ...VALUES_BY_FORMAT[format],
    ...(field.startsWith('query.') && { 'a repeated parameter': ['1', '2'] }),
    ...(field === 'query.cursor' && CURSOR_VALUES),
  });
}
