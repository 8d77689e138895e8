import type { Catalogue } from '../en';
import { counted } from '../plural';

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
