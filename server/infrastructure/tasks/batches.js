/**
 * Calls `processRow(tx, row)` for the rows of `lockBatch(tx)`, one transaction per batch, until a
 * batch is empty. Processing a row must remove it from later batches.
 */
export async function runInBatches(context, lockBatch, processRow) {
  let rowCount;
  do {
    rowCount = await context.runTransaction(async (tx) => {
      const rows = await lockBatch(tx);
      for (const row of rows) await processRow(tx, row);
      return rows.length;
    });
  } while (rowCount > 0);
}
