import { PixelRatio } from 'react-native';

/** How much larger than usual the user wants text. */
export function fontScale(): number {
  return PixelRatio.getFontScale();
}

/** A text's size for its style. A phone enlarges it itself, up to `maxFontSizeMultiplier`. */
export const scaledSize: (points: number, maxScale: number) => number = (points) => points;
