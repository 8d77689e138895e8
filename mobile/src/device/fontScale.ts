import { PixelRatio, Platform } from 'react-native';

/** How much larger than usual the user wants text. */
export function fontScale(): number {
  return PixelRatio.getFontScale();
}

/** A text's size for its style. A phone enlarges it itself, up to `maxFontSizeMultiplier`. */
export const scaledSize: (points: number, maxScale: number) => number = (points) => points;

/** Android enlarges a line's height past `maxFontSizeMultiplier`, so it is given that much less. */
export function scaledLineHeight(points: number, maxScale: number): number {
  return Platform.OS === 'android' ? points * Math.min(1, maxScale / fontScale()) : points;
}
