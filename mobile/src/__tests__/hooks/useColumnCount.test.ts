import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';

it.each([
  [320, 1, 2],
  [390, 1.3, 2],
  [320, 1.5, 1],
  [430, 2, 1],
])('at width %d and fontScale %d returns %d', (width, fontScale, expectedCount) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  expect(renderHook(useColumnCount).result.current).toBe(expectedCount);
});
