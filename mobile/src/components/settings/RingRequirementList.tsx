import type { ReactNode } from 'react';
import type { RingRequirement } from '../../services/permissions';
import { fixRingRequirement, useRingRequirementStore } from '../../store/ringRequirementStore';
import { showErrorToast } from '../../store/mutations';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

const REQUIREMENTS: Record<RingRequirement, { title: string; caption: string; icon: IconName }> = {
  notifications: {
    title: 'Notifications',
    caption: 'Ring for calls and show missed ones',
    icon: 'bell-outline',
  },
  callChannel: {
    title: 'Call alerts',
    caption: 'Play the ringtone for door calls',
    icon: 'volume-high',
  },
  fullScreenIntent: {
    title: 'Full-screen calls',
    caption: 'Wake the screen when it rings',
    icon: 'cellphone',
  },
  batteryExemption: {
    title: 'Background use',
    caption: 'Keep ringing while Foyer is closed',
    icon: 'battery-outline',
  },
  microphone: { title: 'Microphone', caption: 'Let visitors hear you', icon: 'microphone-outline' },
};

export function RingRequirementList(): ReactNode {
  const statuses = useRingRequirementStore((state) => state.statuses);
  return (
    <Section>
      {statuses.map(({ requirement, isMet }) => (
        <ListItem
          key={requirement}
          {...REQUIREMENTS[requirement]}
          tone={isMet ? 'success' : 'warning'}
          trailing={isMet && <Badge label="On" tone="success" />}
          action={
            !isMet && (
              <Button
                label="Turn on"
                accessibilityLabel={`Turn on ${REQUIREMENTS[requirement].title}`}
                variant="tonal"
                isCompact
                onPress={() => fixRingRequirement(requirement).catch(showErrorToast)}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
