import { expect, it } from 'vitest';
import { dateTimeSchema, nameSchema } from '../src/common';

it.each([
  [' Zoe\u0308 ', 'Zoë'],
  ['Flat 🏠', 'Flat 🏠'],
])('nameSchema converts %j to %j', (input, expectedName) => {
  expect(nameSchema.parse(input)).toBe(expectedName);
});

it.each([' ', 'Line\nbreak', 'Nul\0', 'Lone \ud83c'])('nameSchema rejects %j', (input) => {
  expect(nameSchema.safeParse(input).success).toBe(false);
});

it.each(['2000-01-01T00:00:00+05:00', '2999-12-31T23:00:00-05:00'])(
  'dateTimeSchema rejects %s, whose year in UTC is out of range',
  (input) => {
    expect(dateTimeSchema.safeParse(input).success).toBe(false);
  },
);
