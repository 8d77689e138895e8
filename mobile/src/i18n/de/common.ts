import type { Catalogue } from '../en';

export const common: Catalogue['common'] = {
  appName: 'Running Routes',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  save: 'Speichern',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  couldNotLoad: 'Laden fehlgeschlagen',
  crashed: 'Etwas ist schiefgegangen',
  crashedHint: 'In der App ist ein Fehler aufgetreten. Deine Läufe sind sicher.',
  offline: 'Du bist offline',
  sample: 'Beispiel',
  advertisement: 'Werbung',
  privacyPolicy: 'Datenschutz',
  distance: 'Distanz',
  elevationGain: 'Anstieg',
  loop: 'Rundkurs',
  tabs: { MyRuns: 'Meine Läufe', Discover: 'Entdecken', Settings: 'Einstellungen' },
  datePatterns: {
    short: ['EEE, d. MMM', 'EEE, d. MMM y'],
    long: ['EEEE, d. MMMM', 'EEEE, d. MMMM y'],
    day: ['d. MMM', 'd. MMM y'],
  },
};
