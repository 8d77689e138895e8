import type { Catalogue } from '../en';

export const signIn: Catalogue['signIn'] = {
  language: 'Sprache',
  pitch: {
    watch: 'Sieh die Läufe, die deine Uhr aufgezeichnet hat',
    share: 'Teile deine besten Routen',
    discover: 'Finde neue, zu Hause und auf Reisen',
  },
  email: 'E-Mail-Adresse',
  emailExample: 'du@example.com',
  sendCode: 'Code senden',
  noPassword: 'Kein Passwort nötig. Wir schicken dir einen Anmeldecode.',
  sentTo: (email) => `Gib den 6-stelligen Code ein, den wir an ${email} geschickt haben.`,
  localCode: 'Lokaler Modus: Nimm 000000 auf diesem Computer, sonst den Code im Terminal.',
  code: 'Code',
  submit: 'Anmelden',
  resend: 'Neuen Code senden',
  resent: 'Ein neuer Code ist unterwegs',
  otherAddress: 'Andere Adresse verwenden',
};
