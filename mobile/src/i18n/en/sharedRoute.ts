import { counted } from '../plural';

export const sharedRoute = {
  title: 'Route',
  by: (author: string): string => `by ${author}`,
  byYou: 'by you',
  hidden: 'This route was reported. Only you can see it until it has been reviewed.',
  sample: 'A generated sample. Nobody has run it, and it may not follow real paths.',
  download: 'Download',
  downloaded: 'Added to My Runs',
  openDownload: 'Open in My Runs',
};

export const ratings = {
  label: 'Rating',
  notRated: 'Not rated yet',
  count: (count: number): string => counted(count, 'rating', 'ratings'),
  stars: (stars: number): string => counted(stars, 'star', 'stars'),
  yours: 'Your rating',
  invitation: 'Tap a star to rate this route',
  remove: 'Remove my rating',
  notSaved: (cause: string): string => `Your rating was not saved. ${cause}`,
  unavailable: (cause: string): string => `Ratings can't be shown. ${cause}`,
};

export const reports = {
  title: 'Report route',
  reason: 'Reason',
  reasons: {
    wrong: 'The route is wrong',
    unsafe: 'It is unsafe',
    private: "Private land or someone's home",
    other: 'Something else',
  },
  block: "Stop showing this author's routes",
  blockHint: 'You can undo this in Settings.',
  send: 'Send report',
  sent: 'Thanks, we will look at this route',
};
