import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 700;

/** Whether the window is so short that a trip's cards and panel must be compact to leave any map. */
export function useIsShort() {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
