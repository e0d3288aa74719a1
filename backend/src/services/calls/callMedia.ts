import type { MediaSession } from '@foyer/contract/media';
import type { AppContext } from '../../context';
import type { Auth } from '../auth/sessions';
import { openMediaSession } from '../media/mediaSessions';
import { getAnswerableCall } from './answer';

/** The controller sends video at once, and audio only once this phone holds the answer. */
export async function openCallMedia(
  context: AppContext,
  auth: Auth,
  callId: string,
  sdp: string,
): Promise<MediaSession> {
  const { controllerId, sessionId } = await getAnswerableCall(context, auth, callId);
  const source = { type: 'call', sessionId } as const;
  return openMediaSession(context, auth, { controllerId, callId, source, sdp });
}
