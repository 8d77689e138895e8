export * from './filterState';
export * from './matching';
export * from './ordering';
export * from './routeSearch';
export * from './selectRoutes';
export * from './selectRuns';
