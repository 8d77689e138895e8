export const common = {
  appName: 'Running Routes',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading',
  couldNotLoad: "Couldn't load this",
  offline: "You're offline",
  sample: 'Sample',
  advertisement: 'Advertisement',
  distance: 'Distance',
  elevationGain: 'Elevation gain',
  loop: 'Loop',
  tabs: { MyRuns: 'My Runs', Discover: 'Discover', Settings: 'Settings' },
  /** date-fns patterns, without and with the year. */
  datePatterns: {
    short: ['EEE d MMM', 'EEE d MMM y'],
    long: ['EEEE, d MMMM', 'EEEE, d MMMM y'],
    day: ['d MMM', 'd MMM y'],
  } satisfies Record<string, [string, string]>,
};
