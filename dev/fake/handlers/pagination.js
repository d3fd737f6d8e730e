/** Returns the page of `items` after `cursor`. `getCursorParts` gives an item's [time, tie-breaker]. */
export function getPage(listName, items, { cursor, limit }, getCursorParts) {
  const cursors = items.map((item) => getCursorParts(item).join('_'));
  const startIndex = cursor ? cursors.indexOf(cursor.join('_')) + 1 : 0;
  const endIndex = startIndex + limit;
  return {
    [listName]: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? cursors[endIndex - 1] : null,
  };
}
