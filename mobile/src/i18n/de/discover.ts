import type { Catalogue } from '../en';
import { counted } from '../plural';

export const discover: Catalogue['discover'] = {
  locked: 'Lade zum Freischalten eine Route hoch oder hol dir Pro',
  lockedMessage: 'Entdecken lebt von geteilten Routen. Teile eine von deinen und du siehst alle.',
  uploadRun: 'Lauf hochladen',
  getPro: 'Pro holen',

  map: 'Karte der Routen',
  searchThisArea: 'In diesem Gebiet suchen',
  myLocation: 'Zu meinem Standort',
  youAreHere: 'Dein Standort',
  startOf: (title) => `Start von ${title}`,
  routesStartHere: (count) => `Hier starten ${count} Routen`,
  location: {
    denied: 'Der Standortzugriff ist aus. Suche einen Ort oder verschiebe die Karte.',
    unavailable: 'Standort nicht gefunden. Suche einen Ort oder verschiebe die Karte.',
  },

  list: 'Routen',
  expandList: 'Mehr von der Liste zeigen',
  collapseList: 'Karte zeigen',
  searching: 'Suche läuft …',
  count: (count) => counted(count, 'Route', 'Routen'),
  moreThan: (count) => `Über ${count} Routen`,
  narrowDown: 'Zoome hinein oder setze einen Filter, um die übrigen zu sehen.',
  worldwide: 'Die besten weltweit',
  chooseAPlace: 'Suche einen Ort oder verschiebe die Karte dorthin, wo du laufen willst.',
  within: (distance) => `im Umkreis von ${distance}`,
  showOnMap: (title) => `${title} auf der Karte zeigen`,
  away: (distance) => `${distance} entfernt`,
  empty: 'Hier gibt es noch keine Routen – lade die erste hoch',
  widen: 'Im größeren Umkreis suchen',
  lastResults: 'Das sind deine letzten Ergebnisse.',
  nothingSaved: 'Die Routen werden geladen, sobald du wieder online bist.',

  search: {
    label: 'Ort oder Routenname',
    clear: 'Suche leeren',
    close: 'Suche schließen',
    places: 'Orte',
    routes: 'Routen',
    more: { places: 'Weitere Orte zeigen', routes: 'Weitere Routen zeigen' },
    recent: 'Zuletzt gesucht',
    clearRecent: 'Löschen',
    clearRecentLabel: 'Letzte Suchen löschen',
    promptTitle: 'Wo möchtest du laufen?',
    prompt: 'Gib eine Stadt, einen Stadtteil, eine Region, ein Land oder einen Routennamen ein.',
    nothingFound: (typed) => `Nichts gefunden für „${typed}“`,
    nothingFoundHint:
      'Prüfe die Schreibweise oder versuche es mit einer größeren Stadt in der Nähe.',
    offline: 'Du bist offline. Die Suche nach Namen braucht eine Verbindung.',
  },
};
