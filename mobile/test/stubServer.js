class StubResponse {
  constructor(status, data, headers) {
    Object.assign(this, { status, data, headers });
  }
}

/** Returns a route's reply that refuses the request, as the API does. */
export function buildRefusal(status, message, fieldErrors = {}) {
  return new StubResponse(status, { code: 'refused', message, fieldErrors });
}

/** Returns a route's reply that does not come from the API. */
export function buildCaptivePortalPage(status) {
  return new StubResponse(status, '<html>Marina Wi-Fi</html>', {});
}

/** A route that loses the connection. */
export function dropConnection() {
  throw new Error('Network Error');
}

/**
 * Returns an axios `adapter` that answers from `routes`, as in `{ 'GET /me/quota': reply }`. A
 * reply can be a function of `{ body, params }`. Tests may change `routes` and `clockOffsetMs`.
 */
export function createStubServer(routes) {
  const server = {
    routes,
    clockOffsetMs: 0,
    requests: [],

    /** Returns the bodies that were sent to `route`, oldest first. */
    listBodies: (route) =>
      server.requests.filter((request) => request.route === route).map(({ body }) => body),

    async adapter(config) {
      const { method, url, params, data, headers } = config;
      const route = `${method.toUpperCase()} ${url}`;
      const body = typeof data === 'string' ? JSON.parse(data) : data;
      const request = { route, params, body, headers };
      server.requests.push(request);

      const handler = route in routes ? routes[route] : buildRefusal(404, `No stub for ${route}`);
      const reply = typeof handler === 'function' ? await handler(request) : handler;
      const response = reply instanceof StubResponse ? reply : new StubResponse(200, reply);
      const serverTime = new Date(Date.now() + server.clockOffsetMs).toISOString();
      return { ...response, config, headers: response.headers ?? { 'x-server-time': serverTime } };
    },
  };
  return server;
}
