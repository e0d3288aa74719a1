import { MAX_EXPORT_ROWS } from '@foyer/contract/logCsv';
import pg from 'pg';
import { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { createPage } from '../../core/pagination';
import { buildRowsSql, getSortKey, type LogSelection, type LogSortKey } from './logSql';

export interface ExportFile {
  rowCount: number;
  nextCursor: string | null;
}

export interface FileSelection {
  selection: LogSelection;
  cursor: string | undefined;
}

/** Reads in `snapshotId`, so that the result describes exactly the rows that COPY writes. */
export function describeExportFile(
  context: AppContext,
  { selection, cursor }: FileSelection,
  snapshotId: string,
): Promise<ExportFile> {
  const keysSql = `(${buildRowsSql(selection, 'id, at', { cursor, limit: MAX_EXPORT_ROWS + 1 })}) sort_keys`;
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;

  return context.sequelize.transaction({ isolationLevel }, async (transaction) => {
    await context.sequelize.query(`SET TRANSACTION SNAPSHOT ${pg.escapeLiteral(snapshotId)}`, {
      transaction,
    });

    const countSql = `SELECT count(*)::integer AS "rowCount" FROM ${keysSql}`;
    const [{ rowCount = 0 } = {}] = await selectRows<{ rowCount: number }>(
      context,
      countSql,
      {},
      transaction,
    );
    if (rowCount <= MAX_EXPORT_ROWS) return { rowCount, nextCursor: null };

    const lastKeysSql = `SELECT * FROM ${keysSql} OFFSET ${MAX_EXPORT_ROWS - 1}`;
    const lastKeys = await selectRows<LogSortKey>(context, lastKeysSql, {}, transaction);
    return {
      rowCount: MAX_EXPORT_ROWS,
      nextCursor: createPage(lastKeys, 1, getSortKey).nextCursor,
    };
  });
}
