/** Returns the last index of the ascending `values` that holds at most `limit`, or else `minIndex`. */
export function findFloorIndex(values, limit, minIndex = 0) {
  let low = minIndex;
  let high = values.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (values[middle] <= limit) low = middle;
    else high = middle - 1;
  }
  return low;
}
