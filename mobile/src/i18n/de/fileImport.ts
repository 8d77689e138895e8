import type { Catalogue } from '../en';

export const fileImport: Catalogue['fileImport'] = {
  action: 'Dateien importieren',
  readingFile: (position, total) => `Datei ${position} von ${total} wird gelesen`,
  importedSoFar: (count) => `${count} importiert`,
  stop: 'Stoppen',
  finished: 'Import abgeschlossen',
  stopped: 'Import gestoppt',
  imported: 'Importiert',
  alreadyThere: 'Schon vorhanden',
  skipped: 'Übersprungen',
  andMore: (count) => `und ${count} weitere`,
  done: 'Fertig',

  causes: {
    no_gps: 'Es wurde keine GPS-Route aufgezeichnet',
    route_file_missing: 'Die Routendatei des Trainings fehlt. Importiere die ganze Export.zip.',
    nothing_inside: 'Darin ist keine Aufzeichnung',
    not_a_recording: 'Keine GPX-, TCX- oder FIT-Aufzeichnung und kein Zip-Archiv davon',
    damaged: 'Die Datei ist beschädigt oder unvollständig',
    unsupported_archive:
      'Das Zip-Archiv hat ein Passwort oder eine unübliche Kompression. Entpacke es zuerst.',
    cannot_open: 'Die Datei ließ sich nicht öffnen',
  },
  sports: {
    cycling: 'Radfahren, kein Lauf',
    walking: 'Gehen, kein Lauf',
    hiking: 'Wandern, kein Lauf',
    swimming: 'Schwimmen, kein Lauf',
    skiing: 'Skifahren, kein Lauf',
    other: 'Eine andere Sportart, kein Lauf',
  },
  tooFast: 'Ohne Sportart und zu schnell für einen Lauf',
  limits: {
    recording: 'Die Aufzeichnung ist größer als 100 MB',
    points: 'Die Aufzeichnung hat mehr als 500.000 Punkte',
    archive: 'Das Archiv ist größer als 4 GB',
    healthExport: 'Der Export aus Apple Health ist größer als 20 GB',
  },
};
