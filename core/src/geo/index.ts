export * from './ascent';
export * from './bbox';
export * from './coarse';
export * from './distance';
export * from './median';
export * from './point';
export * from './preview';
export * from './simplify';
