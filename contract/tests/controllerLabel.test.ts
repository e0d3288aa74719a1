import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  controllerLabelSchema,
  formatControllerLabel,
  parseControllerLabel,
} from '../src/controllerLabel';

it.each(['ctrl:v1:FC-1001:K7M2P9XW', ' ctrl:v1:FC-1001:K7M2P9XW\n', 'ctrl:v1:fc-1001:k7m2-p9xw'])(
  'parses %j',
  (text) => {
    expect(parseControllerLabel(text)).toEqual({ serial: 'FC-1001', claimCode: 'K7M2P9XW' });
  },
);

it.each([
  '',
  'https://example.com/ctrl:v1:FC-1001:K7M2',
  'WIFI:T:WPA;S:Lobby;P:password;;',
  'ctrl:v2:FC-1001:K7M2',
  'ctrl:v1:FC-1001',
  'ctrl:v1::K7M2',
  'ctrl:v1:FC-1001:-',
  'ctrl:v1:FC-1001:K7M2:extra',
  'ctrl:v1:FC 1001:K7M2',
  'ctrl:v1:<b>:K7M2',
  `ctrl:v1:${'A'.repeat(65)}:K7M2`,
])('returns null for %j', (text) => {
  expect(parseControllerLabel(text)).toBeNull();
});

it('normalizes a typed serial and claim code', () => {
  expect(controllerLabelSchema.parse({ serial: ' fc-1001 ', claimCode: 'k7m2 p9xw-4rtc' })).toEqual(
    { serial: 'FC-1001', claimCode: 'K7M2P9XW4RTC' },
  );
});

it('parses every label that formatControllerLabel returns', () => {
  const labelArbitrary = fc.record({
    serial: fc.stringMatching(/^[A-Z0-9][A-Z0-9_.-]{0,63}$/),
    claimCode: fc.stringMatching(/^[A-Z0-9]{1,64}$/),
  });

  fc.assert(
    fc.property(labelArbitrary, (label) => {
      expect(parseControllerLabel(formatControllerLabel(label))).toEqual(label);
    }),
    { seed: 1 },
  );
});
