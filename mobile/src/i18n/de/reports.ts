import type { Catalogue } from '../en';

export const reports: Catalogue['reports'] = {
  title: 'Route melden',
  reason: 'Grund',
  reasons: {
    wrong: 'Die Route stimmt nicht',
    unsafe: 'Sie ist gefährlich',
    private: 'Privatgrund oder Wohnort',
    other: 'Etwas anderes',
  },
  block: 'Routen dieser Person nicht mehr zeigen',
  blockHint: 'Das kannst du in den Einstellungen ändern.',
  send: 'Melden',
  sent: 'Danke, wir sehen uns diese Route an',
};
