export * from './finishRun';
export * from './localTime';
export * from './packing';
export * from './recording';
export * from './sameRun';
export * from './skipping';
export * from './timer';
