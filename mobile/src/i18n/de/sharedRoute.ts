import type { Catalogue } from '../en';

export const sharedRoute: Catalogue['sharedRoute'] = {
  title: 'Route',
  byYou: 'von dir',
  hidden: 'Diese Route wurde gemeldet. Bis zur Prüfung siehst nur du sie.',
  sample: 'Ein erzeugtes Beispiel. Niemand ist es gelaufen, und es folgt nicht immer echten Wegen.',
  download: 'Herunterladen',
  downloaded: 'Zu „Meine Läufe“ hinzugefügt',
  openDownload: 'In „Meine Läufe“ öffnen',
};
