import { useWindowDimensions } from 'react-native';

/** `width` at the user's font scale: the least room that a column of text needs before its neighbor wraps below it. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}
