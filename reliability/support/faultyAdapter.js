import { getAdapter } from 'axios';

const FAULT_PROBABILITY = 0.3;

export const sendOverHttp = getAdapter('http');

function buildApiErrorResponse(config, status) {
  return {
    config,
    status,
    headers: {
      'x-server-time': new Date(performance.timeOrigin + performance.now()).toISOString(),
    },
    data: { code: 'injected_fault', message: 'Try again shortly.', fieldErrors: {} },
  };
}

function buildHtmlResponse(config, status) {
  return {
    config,
    status,
    headers: { 'content-type': 'text/html' },
    data: '<h1>Marina Wi-Fi</h1>',
  };
}

const FAULT_BY_NAME = {
  droppedRequest: () => Promise.reject(new Error('The request was dropped')),

  async droppedReply(config) {
    await sendOverHttp(config);
    throw new Error('The reply was dropped');
  },

  async truncatedReply(config) {
    const response = await sendOverHttp(config);
    return response.status < 300 ? { ...response, data: response.data.slice(0, 20) } : response;
  },

  async concurrentDuplicate(config) {
    const [response] = await Promise.all([sendOverHttp(config), sendOverHttp(config)]);
    return response;
  },

  async revokedSession(config) {
    await sendOverHttp({ ...config, url: '/auth/logout' });
    return sendOverHttp(config);
  },

  async gatewayTimeoutAfterCommit(config) {
    await sendOverHttp(config);
    return buildHtmlResponse(config, 504);
  },

  rateLimit: async (config) => buildApiErrorResponse(config, 429),
  serverError: async (config) => buildApiErrorResponse(config, 500),
  serviceUnavailable: async (config) => buildApiErrorResponse(config, 503),
  captivePortal200: async (config) => buildHtmlResponse(config, 200),
  captivePortal403: async (config) => buildHtmlResponse(config, 403),
};

/** Returns an axios adapter that injects a random fault into 30% of the submission requests. */
export function createFaultyAdapter(random, countEvent) {
  return (config) => {
    if (config.url === '/auth/login' || !random.drawBoolean(FAULT_PROBABILITY)) {
      return sendOverHttp(config);
    }
    const faultName = random.drawItem(Object.keys(FAULT_BY_NAME));
    countEvent(faultName);
    return FAULT_BY_NAME[faultName](config);
  };
}
