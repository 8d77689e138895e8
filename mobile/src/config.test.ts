function localModeIn(isDevelopmentBuild: boolean) {
  const replaced = jest.replaceProperty(globalThis as any, '__DEV__', isDevelopmentBuild);
  jest.resetModules();
  const { config } = require('./config');
  replaced.restore();
  return config.localMode;
}

test('only a development build of the phone app obeys LOCAL_MODE', () => {
  expect(localModeIn(true)).toBe(true);
  expect(localModeIn(false)).toBe(false);
});
