import type { Catalogue } from '../en';
import { counted } from '../plural';

export const runs: Catalogue['runs'] = {
  show: 'Anzeigen',
  sources: { all: 'Alle', recorded: 'Aufgezeichnet', downloaded: 'Geladen' },
  count: (count) => counted(count, 'Lauf', 'Läufe'),
  refresh: 'Aktualisieren',
  noRuns: 'Noch keine Läufe mit Route – zeichne mit deiner Uhr einen Lauf im Freien auf',
  noRunsHint: 'Oder importiere GPX-, TCX- oder FIT-Dateien oder einen Export aus Apple Health.',
  noDownloads: 'Noch keine Routen geladen',
  noDownloadsHint: 'Routen, die du unter „Entdecken“ herunterlädst, findest du hier, auch offline.',
  openDiscover: 'Routen entdecken',
  allHidden: 'Alle deine Läufe sind ausgeblendet',
  added: (date) => `Hinzugefügt: ${date}`,
  by: (author) => `von ${author}`,
  addFavourite: 'Zu Favoriten hinzufügen',
  removeFavourite: 'Aus Favoriten entfernen',

  duration: 'Dauer',
  pace: 'Tempo',
  elevation: 'Höhenprofil',
  climb: (height) => `${height} Anstieg`,
  altitudeRange: (lowest, highest) => `Tiefster Punkt ${lowest} · höchster ${highest}`,
  exportGpx: 'GPX exportieren',
  gone: 'Dieser Lauf ist nicht auf diesem Gerät',
  goneHint: 'Er wurde gelöscht, oder der Link stammt von einem anderen Gerät.',

  hide: 'Lauf ausblenden',
  wasHidden: 'Lauf ausgeblendet',
  undo: 'Rückgängig',
  showAgain: 'Wieder einblenden',
  hiddenRuns: 'Ausgeblendete Läufe',
  noHiddenRuns: 'Keine ausgeblendeten Läufe',
  noHiddenRunsHint: 'Läufe, die du in „Meine Läufe“ ausblendest, findest du hier.',

  delete: { recorded: 'Lauf löschen', downloaded: 'Route löschen' },
  deleteQuestion: { recorded: 'Diesen Lauf löschen?', downloaded: 'Diese Route löschen?' },
  deleteWarning: {
    recorded:
      'Er wird von diesem Gerät entfernt. Deine Datei und eine hochgeladene Route bleiben erhalten.',
    downloaded: 'Sie wird von diesem Gerät entfernt und bleibt unter „Entdecken“ erhalten.',
  },

  damaged: (count) =>
    `${counted(count, 'gespeicherter Lauf ist', 'gespeicherte Läufe sind')} beschädigt und nicht lesbar.`,
  remove: 'Entfernen',
  removeDamaged: 'Beschädigtes entfernen?',
  removeDamagedWarning:
    'Läufe von deiner Uhr werden neu eingelesen. Dateien und Routen kannst du erneut hinzufügen.',
};
