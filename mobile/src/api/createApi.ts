import { createHttp, type HttpOptions } from './http';
import { AccountsService } from './services/accounts';
import { ModerationService } from './services/moderation';
import { PlacesService } from './services/places';
import { PurchasesService } from './services/purchases';
import { RatingsService } from './services/ratings';
import { RoutesService } from './services/routes';

export interface Api {
  accounts: AccountsService;
  routes: RoutesService;
  ratings: RatingsService;
  moderation: ModerationService;
  places: PlacesService;
  purchases: PurchasesService;
}

/** Free of React Native, so that the contract suite can point it at a real server from Node. */
export function createApi(options: HttpOptions): Api {
  const http = createHttp(options);
  return {
    accounts: new AccountsService(http),
    routes: new RoutesService(http),
    ratings: new RatingsService(http),
    moderation: new ModerationService(http),
    places: new PlacesService(http),
    purchases: new PurchasesService(http),
  };
}
