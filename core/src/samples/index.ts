export * from './random';
export * from './sampleLine';
