import { describe, expect, it } from 'vitest';
import { parseDate } from '../../src/services/peopleImport/dates';

describe('parseDate', () => {
  it.each([
    ['2027-02-01', '2027-02-01'],
    ['2027/2/1', '2027-02-01'],
    ['20270201', '2027-02-01'],
    ['2027-02-01 00:00:00', '2027-02-01'],
    ['2027-02-01T00:00:00.000Z', '2027-02-01'],
    ['01-FEB-27', '2027-02-01'],
    ['01-Feb-05', '2005-02-01'],
    ['1st February 2027', '2027-02-01'],
    ['3 Sept 2027', '2027-09-03'],
    ['Monday, February 01, 2027', '2027-02-01'],
    ['25/02/2027', '2027-02-25'],
    ['25.02.27', '2027-02-25'],
    ['2/25/2027 12:00 AM', '2027-02-25'],
    ['02/02/2027', '2027-02-02'],
  ])('reads %s as %s', (cell, expectedDate) => {
    expect(parseDate('Move-in date', cell)).toBe(expectedDate);
  });

  it.each([
    ['dayFirst', '2027-02-01'],
    ['monthFirst', '2027-01-02'],
  ] as const)('reads 01/02/2027 with %s as %s', (dateOrder, expectedDate) => {
    expect(parseDate('Move-in date', '01/02/2027', dateOrder)).toBe(expectedDate);
  });

  it('names both readings of an ambiguous date', () => {
    expect(() => parseDate('Move-in date', '01/02/2027')).toThrow(
      'Move-in date “01/02/2027” could be 1 Feb 2027 or 2 Jan 2027. Choose the date order, or write it like 2027-03-25.',
    );
  });

  it("rejects a spreadsheet's serial number", () => {
    expect(() => parseDate('Move-in date', '46419')).toThrow(
      'Move-in date “46419” is a number. Format the column as a date and save the file again.',
    );
  });

  it('rejects a date that contradicts dateOrder', () => {
    expect(() => parseDate('Move-in date', '02/25/2027', 'dayFirst')).toThrow(
      'Move-in date “02/25/2027” is not a date with the day first. Write it like 2027-03-25.',
    );
  });

  it.each(['2027-02-29', '31/04/2027', 'Feb-27', '9999-12-31', 'TBC', '2027-01-31T23:00:00Z'])(
    'rejects %s',
    (cell) => {
      expect(() => parseDate('Move-in date', cell)).toThrow(
        `Move-in date “${cell}” is not a date. Write it like 2027-03-25.`,
      );
    },
  );
});
