import type { Pin } from '@foyer/contract/pins';
import { formatSchedule } from '@foyer/contract/schedules';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../utils/time';
import { DetailRow } from '../ui/DetailRow';
import { Section } from '../ui/Section';

export function PinDetails({ pin }: { pin: Pin }): ReactNode {
  const { timezone } = pin;
  return (
    <Section>
      <DetailRow label="Site" value={pin.siteName} />
      <DetailRow label="Entrances" value={pin.entranceNames.join(', ') || 'None'} />
      <DetailRow label="Valid from" value={formatDateTime(pin.validFrom, timezone)} />
      <DetailRow
        label="Valid to"
        value={pin.validTo ? formatDateTime(pin.validTo, timezone) : 'No end'}
      />
      {pin.schedule !== null && <DetailRow label="Schedule" value={formatSchedule(pin.schedule)} />}
      <DetailRow label="Uses left" value={String(pin.usesLeft ?? 'No limit')} />
      {pin.lastUsedAt !== null && (
        <DetailRow label="Last used" value={formatDateTime(pin.lastUsedAt, timezone)} />
      )}
    </Section>
  );
}
