export * from './conversion';
export * from './typedDistance';
