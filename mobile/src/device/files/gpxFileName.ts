/** All that a file system or a file URL might take for more than a name, and half an emoji. */
const UNSAFE = /[^\w\u00c0-\ud7ff()'-]+/g;
/** At three bytes a character, well within the 255 that a name may have. */
const LONGEST_STEM = 60;

export function gpxFileName(title: string): string {
  const stem = title.replace(UNSAFE, ' ').trim().slice(0, LONGEST_STEM).trim();
  return `${stem || 'route'}.gpx`;
}
