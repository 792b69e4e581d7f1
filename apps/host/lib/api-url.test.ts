import { resolveApiUrl } from './api-url';

const NO_SOURCES = { configuredUrl: undefined, bundlerHostUri: undefined, port: undefined };

test("a phone in development finds the API on the bundler's machine", () => {
  const apiUrl = resolveApiUrl({ ...NO_SOURCES, bundlerHostUri: '192.0.2.7:8081' });

  expect(apiUrl).toBe('http://192.0.2.7:8000');
});

test('the API port can be changed', () => {
  const apiUrl = resolveApiUrl({ ...NO_SOURCES, bundlerHostUri: '192.0.2.7:8081', port: '9000' });

  expect(apiUrl).toBe('http://192.0.2.7:9000');
});

test('a configured address wins over the bundler', () => {
  const apiUrl = resolveApiUrl({
    ...NO_SOURCES,
    configuredUrl: 'https://porchlight.example.com/',
    bundlerHostUri: '192.0.2.7:8081',
  });

  expect(apiUrl).toBe('https://porchlight.example.com');
});

test('a release without an address names the missing setting', () => {
  expect(() => resolveApiUrl(NO_SOURCES)).toThrow('EXPO_PUBLIC_API_URL');
});
