import accounts from './001-accounts';
import routes from './002-routes';
import search from './003-search';
import purchases from './004-purchases';
import shortlist from './005-shortlist';

/** SQL scripts, run in the order of their names. Once one is released, add another instead. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-routes': routes,
  '003-search': search,
  '004-purchases': purchases,
  '005-shortlist': shortlist,
};
