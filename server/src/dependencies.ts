import type { SendCode } from './accounts/mail';
import type { Database } from './database';
import type { SearchRoutes } from './discover/searchRoutes';
import type { Gazetteer } from './places/gazetteer';
import type { Settings } from './settings';

/** All that endpoints use from outside. Tests and benchmarks swap parts of it. */
export interface Dependencies {
  settings: Settings;
  db: Database;
  gazetteer: Gazetteer;
  sendCode: SendCode;
  searchRoutes: SearchRoutes;
}
