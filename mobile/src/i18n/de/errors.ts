import type { Catalogue } from '../en';

export const errors: Catalogue['errors'] = {
  invalid_input: 'Die Anfrage ist ungültig',
  invalid_json: 'Die Anfrage ist nicht lesbar',
  body_too_large: 'Die Anfrage ist größer als 1 MB',
  too_many_requests: 'Zu viele Anfragen, versuche es später noch einmal',
  signed_out: 'Melde dich an, um fortzufahren',
  forbidden: 'Dazu fehlt dir die Berechtigung',
  not_found: 'Nicht gefunden',
  unavailable: 'Der Server ist gerade nicht verfügbar, versuche es gleich noch einmal',
  internal_error: 'Auf dem Server ist etwas schiefgegangen',

  invalid_text: 'Der Text enthält Zeichen, die sich nicht speichern lassen',
  invalid_email: 'Gib eine gültige E-Mail-Adresse ein',
  wrong_code: 'Der Code ist falsch oder abgelaufen',
  display_name_length: 'Der Name muss 2 bis 30 Zeichen lang sein',

  title_length: 'Der Titel muss 3 bis 60 Zeichen lang sein',
  description_length: 'Die Beschreibung darf höchstens 500 Zeichen lang sein',
  place_name_length: 'Der Ort darf höchstens 100 Zeichen lang sein',
  route_too_short: 'Die Route muss mindestens 0,5 km lang sein',
  route_too_long: 'Die Route darf höchstens 100 km lang sein',
  too_few_points: 'Die Route muss mindestens 10 Punkte haben',
  too_many_points: 'Die Route darf höchstens 2.000 Punkte haben',
  trimmed_too_short: 'Ohne Start und Ziel bleiben weniger als 0,5 km dieser Route',
  trimmed_too_few_points: 'Ohne Start und Ziel bleiben weniger als 10 Punkte dieser Route',
  duplicate_route: 'Diesen Lauf hast du schon hochgeladen',
  route_not_found: 'Diese Route ist nicht mehr verfügbar',
  not_your_route: 'Eine Route kann nur löschen, wer sie hochgeladen hat',
  own_route: 'Deine eigene Route kannst du weder bewerten noch melden',
  discover_locked: 'Lade zum Freischalten eine Route hoch oder hol dir Pro',

  store_not_configured: 'Käufe über diesen Store sind nicht eingerichtet',
  invalid_receipt: 'Der Store hat diesen Kauf nicht bestätigt',
  receipt_in_use: 'Dieser Kauf gehört zu einem anderen Konto',
  receipt_refunded: 'Dieser Kauf wurde erstattet',

  unreachable: 'Server nicht erreichbar, versuche es noch einmal',
  storage_failed:
    'Speichern auf diesem Gerät fehlgeschlagen. Schaffe Platz und versuche es erneut.',
  runs_unreadable: 'Die Läufe auf diesem Gerät lassen sich nicht lesen',
  run_damaged: 'Die gespeicherte Route dieses Laufs ist beschädigt',
  route_was_removed:
    'Dieser Lauf wurde nach Meldungen entfernt und lässt sich nicht erneut hochladen',
  store_unreachable: 'Store nicht erreichbar, versuche es noch einmal',
  purchase_failed: 'Der Kauf ist fehlgeschlagen',
  purchase_unconfirmed:
    'Server nicht erreichbar. Dein Kauf bleibt erhalten und wird abgeschlossen, sobald er wieder da ist.',
  unexpected: 'Etwas ist schiefgegangen, versuche es noch einmal',
};

export const errorsInMiles: Catalogue['errorsInMiles'] = {
  route_too_short: 'Die Route muss mindestens 0,31 mi lang sein',
  route_too_long: 'Die Route darf höchstens 62 mi lang sein',
  trimmed_too_short: 'Ohne Start und Ziel bleiben weniger als 0,31 mi dieser Route',
};
