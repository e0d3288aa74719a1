import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { MediaSession } from '../../models/calls';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listUnauthorizedViewers, type CameraViewer } from './cameraAccess';

interface CameraStream extends CameraViewer {
  mediaSessionId: string;
  connectionId: string;
}

const CONNECTED_STREAMS_SQL = `
  SELECT media.id AS "mediaSessionId", media.camera_id AS "cameraId", s.user_id AS "userId",
    c.connection_id AS "connectionId"
  FROM media_sessions media
  JOIN controllers c ON c.id = media.controller_id
  LEFT JOIN sessions s ON s.id = media.session_id
  WHERE media.call_id IS NULL AND c.connection_id IS NOT NULL`;

/** Without an acknowledgement the row remains, so that the next run repeats the command. */
async function closeStream(
  context: AppContext,
  { mediaSessionId, connectionId, userId }: CameraStream,
): Promise<void> {
  const response = await context.realtime.controllers.sendCommand(connectionId, 'media:close', {
    mediaSessionId,
  });
  if (!response.ok) return;
  const deletedRowCount = await MediaSession.destroy({ where: { id: mediaSessionId } });
  if (deletedRowCount > 0 && userId) emitToUsers(context, [userId], 'access:changed', {});
}

/** Does not await the controllers, so that an unresponsive one cannot delay the others. */
function closeStreams(context: AppContext, streams: CameraStream[]): void {
  for (const stream of streams) {
    context.backgroundTasks.trackTask('closeStream', closeStream(context, stream));
  }
}

export async function closeUnauthorizedStreams(context: AppContext): Promise<void> {
  const streams = await selectRows<CameraStream>(context, CONNECTED_STREAMS_SQL, {});
  if (streams.length > 0) closeStreams(context, await listUnauthorizedViewers(context, streams));
}

/** Removes the rows that remain when neither the phone nor the controller reports a stream's end. */
export async function closeStaleStreams(context: AppContext): Promise<void> {
  // A controller ends its camera streams when it loses its connection to the backend.
  await context.sequelize.query(`
    DELETE FROM media_sessions media USING controllers c
    WHERE c.id = media.controller_id AND media.call_id IS NULL
      AND c.connection_id IS NULL AND c.last_seen < now() - interval '5 minutes'`);
  const expiredStreamsSql = `${CONNECTED_STREAMS_SQL} AND media.created_at < now() - interval '12 hours'`;
  closeStreams(context, await selectRows<CameraStream>(context, expiredStreamsSql, {}));
}
