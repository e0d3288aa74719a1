import type { ReactNode } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getServices } from '../../services';
import { LOCATION_PERMISSION_ERROR } from '../../store/unlockRequests';
import { logError } from '../../utils/errors';
import { Banner } from '../ui/Banner';

const OPEN_SETTINGS_ACTION = {
  label: 'Open settings',
  onPress: () => getServices().permissions.openAppSettings().catch(logError),
};

/** Inline, because a toast or sheet host would also show the app's other prompts on a locked phone. */
export function CallErrorBanner({ error }: { error: ApiError | null }): ReactNode {
  useAnnouncement(error?.message);
  if (!error) return null;
  const action = error.code === LOCATION_PERMISSION_ERROR ? OPEN_SETTINGS_ACTION : undefined;
  return <Banner tone="error" message={error.message} action={action} />;
}
