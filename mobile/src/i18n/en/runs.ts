import { counted } from '../plural';

export const runs = {
  show: 'Show',
  sources: { all: 'All', recorded: 'Recorded', downloaded: 'Downloaded' },
  count: (count: number) => counted(count, 'run', 'runs'),
  refresh: 'Refresh',
  noRuns: 'No runs with a route yet — record an outdoor run on your watch',
  noRunsHint: 'Or import GPX, TCX or FIT files, or an Apple Health export.',
  noDownloads: 'No downloaded routes yet',
  noDownloadsHint: 'Routes that you download in Discover are kept here, and work offline.',
  openDiscover: 'Open Discover',
  allHidden: 'All your runs are hidden',
  added: (date: string) => `Added ${date}`,
  by: (author: string) => `by ${author}`,
  addFavourite: 'Add to favourites',
  removeFavourite: 'Remove from favourites',

  duration: 'Duration',
  pace: 'Pace',
  elevation: 'Elevation',
  climb: (height: string) => `${height} gain`,
  altitudeRange: (lowest: string, highest: string) => `Lowest ${lowest} · highest ${highest}`,
  exportGpx: 'Export GPX',
  gone: 'This run is not on this device',
  goneHint: 'It was deleted, or the link comes from another device.',

  hide: 'Hide run',
  wasHidden: 'Run hidden',
  undo: 'Undo',
  showAgain: 'Show again',
  hiddenRuns: 'Hidden runs',
  noHiddenRuns: 'No hidden runs',
  noHiddenRunsHint: 'A run that you hide leaves My Runs and waits here.',

  delete: { recorded: 'Delete run', downloaded: 'Delete download' },
  deleteQuestion: { recorded: 'Delete this run?', downloaded: 'Delete this download?' },
  deleteWarning: {
    recorded: 'It is removed from this device. Your file and any upload of it stay.',
    downloaded: 'It is removed from this device. The shared route stays in Discover.',
  },

  damaged: (count: number) =>
    `${counted(count, 'stored run is', 'stored runs are')} damaged and can't be shown.`,
  remove: 'Remove',
  removeDamaged: 'Remove what is damaged?',
  removeDamagedWarning:
    'Runs from your watch are read again. Files and downloads can be added again.',
};
