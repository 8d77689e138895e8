import accounts from './001-accounts';
import routes from './002-routes';

/** SQL scripts, run in the order of their names. Once one is released, add another instead. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-routes': routes,
};
