const original = { ...process.env };
afterEach(() => void (process.env = { ...original }));

function configFor(address) {
  process.env = { ...original, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: address };
  let config;
  jest.isolateModules(() => (config = require('../../app.config').default));
  return config;
}

test('a release build refuses a plain-http server', () => {
  expect(() => configFor('http://market.example.org')).toThrow('needs an https');
});

test('an https server is claimed for links', () => {
  expect(configFor('https://market.example.org').ios.associatedDomains).toEqual([
    'applinks:market.example.org',
  ]);
});
