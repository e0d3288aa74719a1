import { formatNameSummary } from '../../utils/text';

it.each([
  [['Lobby'], 'Lobby'],
  [['Lobby', 'Gate'], 'Lobby, Gate'],
  [['Lobby', 'Gate', 'Car park'], 'Lobby and 2 more'],
])('summarises %j as "%s"', (names, expected) => {
  expect(formatNameSummary(names)).toBe(expected);
});
