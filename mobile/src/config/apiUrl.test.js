import { requireHttpsUrl } from './apiUrl';

test.each(['http://api.example.com', '', undefined])('%j is refused', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('must start with https://');
});

test('a trailing slash is removed', () => {
  expect(requireHttpsUrl('https://api.example.com/')).toBe('https://api.example.com');
});
