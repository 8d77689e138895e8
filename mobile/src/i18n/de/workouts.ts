import type { Catalogue } from '../en';
import { counted } from '../plural';

export const workouts: Catalogue['workouts'] = {
  permission: {
    title: 'Hol deine Läufe in die App',
    message:
      'Running Routes muss deine Trainings und ihre Routen lesen, um die Läufe deiner Uhr anzuzeigen.',
    promises: {
      readOnly: 'Die App liest nur und übernimmt nur Läufe',
      onDevice: 'Deine Läufe bleiben auf diesem Gerät',
      sharing: 'Nur du entscheidest, was geteilt wird',
    },
    proceed: 'Weiter',
    samples: 'Lokaler Modus: Fünf Beispielläufe ersetzen die Uhr.',
    allow: 'Erlauben',
    refuse: 'Nicht erlauben',
  },
  denied: {
    title: 'Erlaube den Zugriff auf Trainings in den Einstellungen',
    open: 'Einstellungen',
    samples:
      'Sonst fehlen die Beispielläufe. Dateien und heruntergeladene Routen funktionieren weiterhin.',
    ios: 'Der Zugriff ist aus, oder Apple Health enthält noch keine Trainings. Öffne in den Einstellungen Datenschutz & Sicherheit › Health › Running Routes und erlaube Trainings und Trainingsrouten.',
    android: 'Öffne in Health Connect App-Berechtigungen › Running Routes und erlaube Training.',
  },
  unavailable: {
    title: 'Keine Uhr verfügbar',
    android:
      'Installiere oder aktualisiere Health Connect, oder importiere GPX-, TCX- oder FIT-Dateien.',
    other: 'Importiere deine Läufe stattdessen als GPX-, TCX- oder FIT-Dateien.',
  },
  importing: (done, total) => `Läufe werden importiert: ${done} von ${total}`,
  importingMore: (done) => `Läufe werden importiert: bisher ${done}`,
  importFailed: 'Deine Trainings konnten nicht gelesen werden',
  unreadable: (count) =>
    `${counted(count, 'Training konnte', 'Trainings konnten')} nicht gelesen werden`,
  consentNeeded: (count) =>
    `${counted(count, 'Route braucht', 'Routen brauchen')} deine Zustimmung. Erlaube sie immer, dann wirst du nur einmal gefragt.`,
  consent: 'Erlauben',
  withoutRoutes:
    'Deine Läufe kamen ohne Routen an. Erlaube Trainingsrouten in Health. Gibt deine Uhr keine Routen weiter, importiere ihre Dateien.',
};
