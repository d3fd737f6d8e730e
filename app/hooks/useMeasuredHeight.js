import { useState } from 'react';

/** Returns [height, onLayout] for a view. */
export function useMeasuredHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  return [height, (event) => setHeight(Math.round(event.nativeEvent.layout.height))];
}
