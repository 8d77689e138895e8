export * from './defaultUpload';
export * from './measureRoute';
export * from './privacyTrim';
export * from './publishLine';
