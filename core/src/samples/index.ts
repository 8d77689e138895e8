export * from './fixedRuns';
export * from './random';
export * from './sampleLine';
