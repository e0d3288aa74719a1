import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '../theme/tokens';

/** The factor by which the phone's text size setting enlarges content. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.content);
}
