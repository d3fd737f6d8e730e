// In both functions a row that fails is logged under the name of `processRow`, and the others go on.

/**
 * Calls `processRow(tx, row)` for the rows of `lockBatch(tx, excludedIds)`, one transaction per
 * batch, until a batch is empty. Processing a row must remove it from later batches.
 */
export async function runInBatches(context, lockBatch, processRow) {
  const excludedIds = context.failedRows.listIds(processRow.name);
  let hasMoreRows = true;
  while (hasMoreRows) {
    let currentRowId;
    try {
      hasMoreRows = await context.runTransaction(async (tx) => {
        const rows = await lockBatch(tx, excludedIds);
        for (const row of rows) {
          currentRowId = row.id;
          await processRow(tx, row);
          await tx.db.flush();
        }
        return rows.length > 0;
      });
    } catch (error) {
      if (!currentRowId) throw error;
      context.failedRows.addFailure(processRow.name, currentRowId, error);
      excludedIds.push(currentRowId);
    }
  }
}

/** Calls `processRow(context, row)` for each of `rows`, for work that opens its own transactions. */
export async function runForEachRow(context, rows, processRow) {
  for (const row of rows) {
    await processRow(context, row).catch((error) =>
      context.failedRows.addFailure(processRow.name, row.id, error),
    );
  }
}
