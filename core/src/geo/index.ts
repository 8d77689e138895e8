export * from './ascent';
export * from './bbox';
export * from './distance';
export * from './point';
export * from './preview';
export * from './simplify';
