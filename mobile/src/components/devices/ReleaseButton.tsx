import type { Controller } from '@foyer/contract/devices';
import type { ReactNode } from 'react';
import { releaseController } from '../../api/devices';
import { closeScreen, useStackNavigation } from '../../navigation/stack';
import { requestConfirmation } from '../../store/feedbackStore';
import { runMutation } from '../../store/mutations';
import { IconButton } from '../ui/IconButton';

const RELEASE_MESSAGE =
  'The controller’s cameras are removed, and anyone with its label can add it to their organisation. They will not see its history.';

export function ReleaseButton({ controller }: { controller: Controller }): ReactNode {
  const navigation = useStackNavigation();

  async function confirmRelease(): Promise<void> {
    const { id, serial, entrances } = controller;
    const entranceNames = entrances.map(({ name }) => name).join(', ');
    const isConfirmed = await requestConfirmation({
      title: 'Release this controller?',
      message: entranceNames
        ? `${entranceNames} will stop ringing and unlocking.\n\n${RELEASE_MESSAGE}`
        : RELEASE_MESSAGE,
      confirmLabel: 'Release',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isReleased = await runMutation(() => releaseController(id), `${serial} released`);
    if (isReleased) closeScreen(navigation);
  }

  return (
    <IconButton
      icon="link-variant-off"
      label="Release controller"
      color="error"
      onPress={confirmRelease}
    />
  );
}
