import type { Catalogue } from '../en';

export const map: Catalogue['map'] = {
  ofRoute: 'Karte der Route',
  enlarge: 'Karte im Vollbild öffnen',
  start: 'Start',
  finish: 'Ziel',
};
