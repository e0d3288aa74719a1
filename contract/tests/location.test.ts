import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDistanceM } from '../src/location';

fc.configureGlobal({ seed: 20_270_108, numRuns: 1000 });

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
  lng: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
});

function convertToUnitVector({ lat, lng }) {
  const [latitude, longitude] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  return [
    Math.cos(latitude) * Math.cos(longitude),
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

function getVectorDistanceM(from, to) {
  const [first, second] = [convertToUnitVector(from), convertToUnitVector(to)];
  const differenceLength = Math.hypot(...first.map((value, index) => value - second[index]));
  const sumLength = Math.hypot(...first.map((value, index) => value + second[index]));
  return 2 * Math.atan2(differenceLength, sumLength) * 6_371_008.8;
}

it.each([
  ['one degree of latitude', { lat: 51, lng: 0 }, { lat: 52, lng: 0 }, 111_195],
  ['across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
  ['between antipodes', { lat: 0, lng: 0 }, { lat: 0, lng: 180 }, 20_015_114],
])('measures %s', (_title, from, to, expectedDistanceM) => {
  expect(Math.round(getDistanceM(from, to))).toBe(expectedDistanceM);
});

it('is zero from a point to itself', () => {
  const property = fc.property(coordinatesArbitrary, (point) => {
    expect(getDistanceM(point, point)).toBe(0);
  });

  fc.assert(property);
});

it('is within a metre of the angle between the two position vectors', () => {
  const property = fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
    expect(Math.abs(getDistanceM(from, to) - getVectorDistanceM(from, to))).toBeLessThan(1);
  });

  fc.assert(property);
});
