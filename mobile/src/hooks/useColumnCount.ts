import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_TILE_WIDTH = 120;

/** The number of tiles per row: two, unless their text would not fit. */
export function useColumnCount(): 1 | 2 {
  return useWindowDimensions().width / useFontScale() < 2 * MIN_TILE_WIDTH ? 1 : 2;
}
