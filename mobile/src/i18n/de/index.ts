import type { Catalogue } from '../en';
import { common } from './common';
import { errors } from './errors';

export const de: Catalogue = {
  common,
  errors,
};
