export * from './client';
export * from './storage';
export * from './testServer';
export * from './uploads';
export * from './inconsistencies';
