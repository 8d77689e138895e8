import { config } from '../config';
import { endSession, useSession } from '../stores/session';
import { createApi } from './createApi';

export { failedWith, RequestError } from './http';

export const api = createApi({
  baseUrl: config.apiUrl,
  getToken: () => useSession.getState().session?.token,
  onSessionOver: () => void endSession(),
});
