import { common } from './common';
import { discover } from './discover';
import { errors, errorsInMiles } from './errors';
import { fileImport } from './fileImport';
import { filters } from './filters';
import { map } from './map';
import { pro } from './pro';
import { ratings } from './ratings';
import { reports } from './reports';
import { runs } from './runs';
import { settings } from './settings';
import { sharedRoute } from './sharedRoute';
import { signIn } from './signIn';
import { uploads } from './uploads';
import { workouts } from './workouts';

export const en = {
  common,
  discover,
  errors,
  errorsInMiles,
  fileImport,
  filters,
  map,
  pro,
  ratings,
  reports,
  runs,
  settings,
  sharedRoute,
  signIn,
  uploads,
  workouts,
};

/** English defines the keys; every other language must match it. */
export type Catalogue = typeof en;
