import { counted } from '../plural';

export const workouts = {
  permission: {
    title: 'Bring in your runs',
    message:
      'Running Routes needs to read your workouts and their routes to list the runs that your watch recorded.',
    promises: {
      readOnly: 'It only reads, and takes only runs',
      onDevice: 'Your runs stay on this device',
      sharing: 'Only you decide what is shared',
    },
    proceed: 'Continue',
    samples: 'Local mode: five sample runs stand in for a watch.',
    allow: 'Allow',
    refuse: "Don't allow",
  },
  denied: {
    title: 'Allow workout access in Settings',
    open: 'Settings',
    samples: 'Without it, the sample runs stay out. Files and downloaded routes still work.',
    ios: 'Access is off, or Apple Health holds no workouts yet. In Settings, open Privacy & Security › Health › Running Routes and allow Workouts and Workout Routes.',
    android: 'In Health Connect, open App permissions › Running Routes and allow Exercise.',
  },
  unavailable: {
    title: 'No watch to read from',
    android: 'Install or update Health Connect, or import GPX, TCX or FIT files.',
    other: 'Import your runs as GPX, TCX or FIT files instead.',
  },
  importing: (done: number, total: number): string => `Importing runs: ${done} of ${total}`,
  importingMore: (done: number): string => `Importing runs: ${done} so far`,
  importFailed: "Couldn't read your workouts",
  unreadable: (count: number): string =>
    `${counted(count, 'workout', 'workouts')} couldn't be read`,
  consentNeeded: (count: number): string =>
    `${counted(count, 'route needs', 'routes need')} your consent. Choose to always allow, and you are asked only once.`,
  consent: 'Allow',
  withoutRoutes:
    "Your runs came without routes. Allow Workout Routes in Health. If your watch doesn't pass routes on, import its files.",
};
