import type { Catalogue } from '../en';

export const pro: Catalogue['pro'] = {
  title: 'Pro',
  offer: 'Einmal zahlen, für immer behalten',
  active: 'Du hast Pro',
  benefits: {
    noAds: 'Keine Werbung',
    discover: 'Entdecken, ohne eine Route hochzuladen',
    future: 'Alle künftigen Pro-Funktionen',
  },
  price: (price) => `${price}, einmaliger Kauf`,
  buy: 'Pro kaufen',
  restore: 'Wiederherstellen',
  pending: 'Deine Zahlung steht noch aus. Pro beginnt, sobald sie bestätigt ist.',
  cancelled: 'Kauf abgebrochen. Dir wurde nichts berechnet.',
  restored: 'Pro ist wiederhergestellt',
  nothingToRestore: 'Kein abgeschlossener Kauf gefunden',
  phoneOnly: 'Pro gibt es in der Handy-App. Dort gekauft, gilt es auch hier.',
  test: {
    title: 'Testkauf',
    hint: 'Lokaler Modus: Es wird nichts berechnet. Wähle, wie er ausgeht.',
    outcomes: {
      paid: 'Bezahlt',
      pending: 'Ausstehend',
      cancelled: 'Abgebrochen',
      failed: 'Fehlgeschlagen',
    },
  },
};
