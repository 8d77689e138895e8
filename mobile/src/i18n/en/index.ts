import { common } from './common';
import { discover } from './discover';
import { errors, errorsInMiles } from './errors';
import { ratings, reports, sharedRoute } from './sharedRoute';
import { filters } from './filters';
import { map } from './map';
import { fileImport } from './fileImport';
import { runs } from './runs';
import { settings } from './settings';
import { signIn } from './signIn';
import { uploads } from './uploads';
import { workouts } from './workouts';
import { pro } from './pro';

export const en = {
  common,
  discover,
  errors,
  errorsInMiles,
  sharedRoute,
  ratings,
  reports,
  filters,
  map,
  fileImport,
  runs,
  settings,
  signIn,
  uploads,
  workouts,
  pro,
};

/** English defines the keys; every other language must match it. */
export type Catalogue = typeof en;
