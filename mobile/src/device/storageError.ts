/** The device refused a write, nearly always because it is full. */
export class StorageError extends Error {
  readonly code = 'storage_failed';
}
