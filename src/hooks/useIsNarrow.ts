import { useWindowDimensions } from 'react-native';

/** True if the window is narrower than `minWidth`, which grows with the user's text size. */
export function useIsNarrow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
