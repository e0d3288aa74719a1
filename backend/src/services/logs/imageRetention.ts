import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';

const BATCH_SIZE = 500;
/** Bounds one run, because shutdown waits for it. The next run continues. */
const MAX_BATCH_COUNT = 20;

// SKIP LOCKED gives each node a different batch. Foreign keys clear the references to each image.
const DELETE_BATCH_SQL = `
  DELETE FROM images WHERE id = ANY (ARRAY(
    SELECT expired.id
    FROM organisations o, LATERAL (
      SELECT id FROM images
      WHERE org_id = o.id AND created_at < now() - make_interval(days => o.image_retention_days)
      ORDER BY created_at LIMIT $batchSize FOR UPDATE SKIP LOCKED
    ) expired
    WHERE o.image_retention_days IS NOT NULL
    LIMIT $batchSize
  ))
  RETURNING id`;

/** Deletes the call snapshots and capture images that are older than `imageRetentionDays`. */
export async function deleteExpiredImages(context: AppContext): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    const deletedRows = await selectRows(context, DELETE_BATCH_SQL, { batchSize: BATCH_SIZE });
    if (deletedRows.length < BATCH_SIZE) return;
  }
}
