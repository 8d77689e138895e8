import { common } from './common';
import { errors } from './errors';

export const en = {
  common,
  errors,
};

/** English defines the keys; every other language must match it. */
export type Catalogue = typeof en;
