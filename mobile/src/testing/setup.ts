import './nativeModules';

// Notes each store as it is made, so that a test can start from a closed app.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { stores } = require('./stores');
  const create = (initialiser?: unknown) => {
    if (!initialiser) return create;
    const store = zustand.create(initialiser);
    stores.add(store);
    return store;
  };
  return { ...zustand, create };
});

// Node has all of Intl. Hermes has only Collator, NumberFormat and DateTimeFormat.
for (const part of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, part);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
