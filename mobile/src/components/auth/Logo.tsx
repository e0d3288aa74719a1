import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightTheme } from '../../theme/themes';

const FRAME_PATH =
  'M37 72V49a17 17 0 0 1 34 0v23h2.25a1.75 1.75 0 0 1 0 3.5h-38.5a1.75 1.75 0 0 1 0 -3.5zM40.5 72h27V49a13.5 13.5 0 0 0 -27 0z';
const DOOR_PATH =
  'M42.6 69.9V49c0 -5.4 3.6 -9.3 8.1 -9.3c4.7 0 8.1 5 8.1 10.9v15.3zM55 54.2a1.6 1.6 0 0 0 0 3.2a1.6 1.6 0 0 0 0 -3.2z';

export function Logo(): ReactNode {
  const { primary, onTone } = lightTheme.colors;
  return (
    <Svg width={96} height={96} viewBox="18 18 72 72">
      <Rect x={18} y={18} width={72} height={72} rx={20} fill={primary} />
      <Path d={FRAME_PATH} fill={onTone} />
      <Path d={DOOR_PATH} fill={onTone} />
    </Svg>
  );
}
