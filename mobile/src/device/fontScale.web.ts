const USUAL_FONT_SIZE = 16;

/** react-native-web sizes text in pixels, which ignore the font size set in the browser. */
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function fontScale(): number {
  return scale;
}

export function scaledSize(points: number, maxScale: number): number {
  return points * Math.min(scale, maxScale);
}

export const scaledLineHeight = scaledSize;
