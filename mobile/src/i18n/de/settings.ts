import type { Catalogue } from '../en';
import { counted } from '../plural';

export const settings: Catalogue['settings'] = {
  groups: {
    account: 'Konto',
    preferences: 'Anzeige',
    routes: 'Läufe und Routen',
    about: 'Über die App',
  },
  displayName: 'Anzeigename',
  name: 'Name',
  displayNameHint: 'Andere sehen diesen Namen bei deinen Routen.',
  pro: 'Pro',
  proActive: 'Aktiv: keine Werbung, Entdecken immer offen',
  proOffer: 'Pro kaufen oder Kauf wiederherstellen',
  language: 'Sprache',
  locales: { system: 'System', en: 'English', de: 'Deutsch' },
  units: 'Einheiten',
  unitNames: { km: 'Kilometer', mi: 'Meilen' },
  myUploads: 'Meine Uploads',
  uploadCount: (count) => counted(count, 'geteilte Route', 'geteilte Routen'),
  hiddenRunsHint: 'Wieder in „Meine Läufe“ zeigen',
  blockedAuthors: 'Blockierte Personen',
  blockedAuthorsHint: 'Ihre Routen wieder zeigen',
  unblockMessage: '„Entdecken“ zeigt wieder die Routen aller Personen, die du blockiert hast.',
  unblock: 'Alle freigeben',
  unblocked: 'Niemand ist mehr blockiert',
  support: 'Support kontaktieren',
  credits: 'Datenquellen',
  creditsHint: 'Ortsnamen von GeoNames (CC BY 4.0), Küsten und Grenzen von Natural Earth',
  signOut: 'Abmelden',
  signOutMessage:
    'Deine Läufe bleiben auf diesem Gerät. Wartende Uploads gehen weiter, wenn du dich wieder anmeldest.',
  deleteAccount: 'Konto löschen',
  deleteAccountHint: 'Entfernt deine Uploads und Bewertungen',
  deleteAccountMessage:
    'Dein Konto, deine Uploads und deine Bewertungen werden sofort und endgültig gelöscht. Deine Läufe bleiben auf diesem Gerät.',
  accountDeleted: 'Dein Konto wurde gelöscht',
};
