import type { ReportRequest } from '@running-routes/core/contract';
import type { Http } from '../http';
import { routeUrl } from './routes';

export class ModerationService {
  constructor(private readonly http: Http) {}

  report(routeId: string, data: ReportRequest): Promise<void> {
    return this.http.tell({ method: 'POST', url: `${routeUrl(routeId)}/report`, data });
  }

  unblockAuthors(): Promise<void> {
    return this.http.tell({ method: 'DELETE', url: '/me/blocks' });
  }
}
