import type {
  PurchaseStatus,
  Receipt,
  ReportReason,
  RouteStatus,
  User,
} from '@running-routes/core/contract';
import type { Generated, Kysely } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  email: string;
  displayName: string;
  locale: Generated<User['locale']>;
  units: Generated<User['units']>;
  /** Active and hidden routes. */
  uploadCount: Generated<number>;
  /** Set while a store's purchase gives Pro. */
  proPurchasedAt: Date | null;
  /** Set while a test purchase gives Pro. Only local mode reads it. */
  testProPurchasedAt: Date | null;
  isSample: Generated<boolean>;
  createdAt: Generated<Date>;
}

export interface SessionsTable {
  tokenHash: Buffer;
  userId: string;
  /** Made in local mode, where no mailbox vouches for the user. */
  isLocal: boolean;
  expiresAt: Date;
}

export interface SignInCodesTable {
  email: string;
  codeHash: Buffer;
  tries: number;
  expiresAt: Date;
}

export interface QuotasTable {
  keyHash: Buffer;
  used: number;
  expiresAt: Date;
}

export interface RoutesTable {
  id: Generated<string>;
  ownerId: string;
  title: string;
  description: string | null;
  placeName: string | null;
  countryCode: string | null;
  distanceM: number;
  elevationGainM: number | null;
  isLoop: boolean;
  startLat: number;
  startLng: number;
  /** Exceeds `east` when the line crosses the antimeridian. */
  west: number;
  south: number;
  east: number;
  north: number;
  preview: string;
  /** A `tsvector` and a `box[]`, in their text forms. See `searchColumns`. */
  words: string;
  cover: string;
  /** How many gave one star, two stars, and so on. The next two columns sum it up for search. */
  starCounts: Generated<number[]>;
  ratingCount: Generated<number>;
  ratingSum: Generated<number>;
  downloadCount: Generated<number>;
  status: Generated<RouteStatus>;
  isSample: Generated<boolean>;
  createdAt: Generated<Date>;
}

export interface GeometriesTable {
  /** The route's id. */
  geometryKey: string;
  /** See `packGeometry`. */
  points: Buffer;
}

/** Outlives a hidden or removed route, so that its run cannot simply be uploaded again. */
export interface UploadedWorkoutsTable {
  ownerId: string;
  workoutHash: string;
  routeId: string;
}

export interface RatingsTable {
  id: Generated<string>;
  routeId: string;
  userId: string;
  stars: number;
  updatedAt: Generated<Date>;
}

export interface ReportsTable {
  id: Generated<string>;
  routeId: string;
  userId: string | null;
  reason: ReportReason;
  isReviewed: Generated<boolean>;
  createdAt: Generated<Date>;
}

export interface PurchasesTable {
  id: Generated<string>;
  /** Null once the account is deleted, and for a refund of a purchase that nobody sent us. */
  userId: string | null;
  /** `local` marks a test purchase of local mode. */
  store: Receipt['store'];
  /** Apple's original transaction id, or Google's purchase token. */
  providerRef: string;
  status: PurchaseStatus;
  /** When the purchase took its status, by the store's clock. */
  statusAt: Date;
  /** No money was paid: the buyer is a tester or a store's reviewer. */
  isSandbox: Generated<boolean>;
  /** Only Apple states the price. */
  amountMinor: number | null;
  currency: string | null;
  /** When to try next to acknowledge it to Google. Null when there is no need. */
  acknowledgeAt: Date | null;
  createdAt: Generated<Date>;
}

/** Names are camelCase here and in result rows, and snake_case in SQL. */
export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  signInCodes: SignInCodesTable;
  quotas: QuotasTable;
  routes: RoutesTable;
  geometries: GeometriesTable;
  uploadedWorkouts: UploadedWorkoutsTable;
  ratings: RatingsTable;
  downloads: { routeId: string; userId: string };
  reports: ReportsTable;
  purchases: PurchasesTable;
  refundPolls: { store: 'google'; dueAt: Date };
  blocks: { userId: string; authorId: string };
  /** One row. Samples are barred from a database once production has used it. */
  installation: { samples: 'absent' | 'present' | 'barred' };
}

/** The connection, or a transaction on it. */
export type Database = Kysely<Tables>;
