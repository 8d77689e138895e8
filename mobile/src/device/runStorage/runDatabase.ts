export interface RunRow {
  id: string;
  /** A `StoredRun`. */
  json: string;
}

/** What SQLite and IndexedDB each provide. Every change is atomic. */
export interface RunDatabase {
  readRows(): Promise<RunRow[]>;
  readPoints(id: string): Promise<Uint8Array | undefined>;
  /** Without `points`, the stored ones stay. */
  write(row: RunRow, points?: Uint8Array): Promise<void>;
  remove(id: string): Promise<void>;
}
