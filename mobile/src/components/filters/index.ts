export * from './FilterChips';
export * from './FilterControl';
export * from './NoMatchesPanel';
export * from './SortMenu';
