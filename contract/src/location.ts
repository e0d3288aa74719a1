import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_008.8;
const MAX_DISTANCE_M = Math.PI * EARTH_RADIUS_M;

export const latitudeSchema = z.number('Enter a latitude from -90 to 90').min(-90).max(90);
export const longitudeSchema = z.number('Enter a longitude from -180 to 180').min(-180).max(180);

export const locationSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).max(MAX_DISTANCE_M),
});
export type Location = z.output<typeof locationSchema>;
type Coordinates = Pick<Location, 'lat' | 'lng'>;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance in metres, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * longitudeTerm;
  // Rounding can push haversine above 1 for antipodal points, where asin returns NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
