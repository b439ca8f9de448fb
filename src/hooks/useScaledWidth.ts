import { useWindowDimensions } from 'react-native';

/** `width` at the user's font scale: the minimum width of a text column in a wrapping row. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}
