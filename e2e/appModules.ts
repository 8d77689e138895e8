import { require } from 'tsx/cjs/api';

/*
 * The app's workspace is CommonJS, and so loads core as CommonJS too. Playwright keeps one compiled
 * form of each file, which would then clash with a spec's `import` of core. tsx keeps its own.
 */
const load = (path: string) => require(`../mobile/src/${path}`, import.meta.url);

export const { createApi }: typeof import('../mobile/src/api/createApi') = load('api/createApi');
export const { de }: typeof import('../mobile/src/i18n/de') = load('i18n/de');
export const { en }: typeof import('../mobile/src/i18n/en') = load('i18n/en');
