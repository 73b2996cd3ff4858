/** Returns `url` without a trailing slash. Throws unless it is an HTTPS address. */
export function requireHttpsUrl(url) {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${url}"`);
  }
  return url.replace(/\/$/, '');
}
