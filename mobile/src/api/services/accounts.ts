import {
  sessionSchema,
  userSchema,
  type CodeRequest,
  type ProfileChange,
  type Session,
  type SignInRequest,
  type User,
} from '@running-routes/core/contract';
import type { Http } from '../http';

export class AccountsService {
  constructor(private readonly http: Http) {}

  requestCode(data: CodeRequest): Promise<void> {
    return this.http.tell({ method: 'POST', url: '/auth/code', data });
  }

  signIn(data: SignInRequest): Promise<Session> {
    return this.http.ask(sessionSchema, { method: 'POST', url: '/auth/verify', data });
  }

  signOut(): Promise<void> {
    return this.http.tell({ method: 'POST', url: '/auth/sign-out' });
  }

  me(): Promise<User> {
    return this.http.ask(userSchema, { url: '/me' });
  }

  changeProfile(data: ProfileChange): Promise<User> {
    return this.http.ask(userSchema, { method: 'PATCH', url: '/me', data });
  }

  deleteAccount(): Promise<void> {
    return this.http.tell({ method: 'DELETE', url: '/me' });
  }
}
