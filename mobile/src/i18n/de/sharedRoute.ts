import type { Catalogue } from '../en';
import { counted } from '../plural';

export const sharedRoute: Catalogue['sharedRoute'] = {
  title: 'Route',
  by: (author) => `von ${author}`,
  byYou: 'von dir',
  hidden: 'Diese Route wurde gemeldet. Bis zur Prüfung siehst nur du sie.',
  sample: 'Ein erzeugtes Beispiel. Niemand ist es gelaufen, und es folgt nicht immer echten Wegen.',
  download: 'Herunterladen',
  downloaded: 'Zu „Meine Läufe“ hinzugefügt',
  openDownload: 'In „Meine Läufe“ öffnen',
};

export const ratings: Catalogue['ratings'] = {
  label: 'Bewertung',
  notRated: 'Noch nicht bewertet',
  count: (count) => counted(count, 'Bewertung', 'Bewertungen'),
  stars: (stars) => counted(stars, 'Stern', 'Sterne'),
  yours: 'Deine Bewertung',
  invitation: 'Tippe zum Bewerten auf einen Stern',
  remove: 'Meine Bewertung entfernen',
  notSaved: (cause) => `Deine Bewertung wurde nicht gespeichert. ${cause}`,
  unavailable: (cause) => `Bewertungen lassen sich nicht anzeigen. ${cause}`,
};

export const reports: Catalogue['reports'] = {
  title: 'Route melden',
  reason: 'Grund',
  reasons: {
    wrong: 'Die Route stimmt nicht',
    unsafe: 'Sie ist gefährlich',
    private: 'Privatgrund oder Wohnort',
    other: 'Etwas anderes',
  },
  block: 'Routen dieser Person nicht mehr zeigen',
  blockHint: 'Das kannst du in den Einstellungen ändern.',
  send: 'Melden',
  sent: 'Danke, wir sehen uns diese Route an',
};
