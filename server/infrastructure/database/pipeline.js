// The next `query` or `flush` throws the error.
function deferError() {}

/**
 * Lets a transaction's statements share round trips. PostgreSQL runs them in the order of the calls.
 * After one has failed, every later one rejects with its error. `sendQuery` has pg's interface.
 */
export function createPipeline(sendQuery) {
  let lastResult = Promise.resolve();

  function query(config, values) {
    const result = sendQuery(config, values);
    result.catch(deferError);
    lastResult = lastResult.then(() => result);
    return lastResult;
  }

  function enqueue(config) {
    query(config).catch(deferError);
  }

  return { query, enqueue, flush: () => lastResult };
}
