import type { ReactNode } from 'react';
import { sendTestRing } from '../api/push';
import { RingRequirementList } from '../components/settings/RingRequirementList';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { runMutation } from '../store/mutations';
import { useRingRequirementStore } from '../store/ringRequirementStore';
import { formatCount } from '../utils/text';

export function NotificationCheckScreen(): ReactNode {
  const unmetCount = useRingRequirementStore(
    (state) => state.statuses.filter((status) => !status.isMet).length,
  );
  return (
    <Screen
      title="Notification check"
      footer={
        <Button
          label="Send a test ring"
          icon="phone-ring-outline"
          onPress={() => runMutation(sendTestRing, 'Test ring sent')}
        />
      }
    >
      {unmetCount === 0 ? (
        <Banner tone="success" message="This phone is set up for calls." />
      ) : (
        <Banner
          tone="warning"
          message={`Turn on ${formatCount(unmetCount, 'setting')} so that calls work.`}
        />
      )}
      <RingRequirementList />
      <Banner
        tone="neutral"
        message="Silent mode and Do Not Disturb can also mute a ring. A test ring checks the whole route from the server to this phone."
      />
    </Screen>
  );
}
