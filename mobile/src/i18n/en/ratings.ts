import { counted } from '../plural';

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
