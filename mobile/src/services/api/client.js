import axios from 'axios';
import { MS_PER_SECOND } from '../../domain/time';

const REQUEST_TIMEOUT_MS = 15 * MS_PER_SECOND;
const TEMPORARY_STATUSES = [408, 429];

/** A request that did not succeed. `status` is null when no reply came from the Landfall API. */
export class ApiError extends Error {
  /** @param {import('./schema').components['schemas']['ErrorReply']} [reply] */
  constructor(status, reply) {
    // The reply's text can quote a form, so it stays out of `message`, which crash reports carry.
    super(status === null ? 'The API is unreachable' : `The API replied with status ${status}`);
    this.status = status;
    this.code = reply?.code ?? null;
    this.userMessage = reply?.message ?? null;
    this.fieldErrors = reply?.fieldErrors ?? {};
  }

  /** Whether the API refused the request itself, so that repeating it cannot succeed. */
  get isRefusal() {
    const isClientError = this.status >= 400 && this.status < 500;
    return isClientError && this.status !== 401 && !TEMPORARY_STATUSES.includes(this.status);
  }
}

/** Returns an axios instance whose requests resolve to the reply body, or reject with ApiError. */
export function createApiClient({ services, clock, token, onUnauthorized }) {
  const client = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
  });

  function readReply({ status, headers, data, config }) {
    const serverTime = headers['x-server-time'];
    // A captive portal or a proxy's error page has no such header.
    if (!serverTime) throw new ApiError(null);
    // A reply that is read after the app was suspended carries a time that is long past.
    if (Date.now() - config.sentAtMs <= REQUEST_TIMEOUT_MS) clock.recordServerTime(serverTime);
    if (status === 401) onUnauthorized?.();
    if (status >= 400) throw new ApiError(status, data);
    return data;
  }

  client.interceptors.request.use((config) => ({ ...config, sentAtMs: Date.now() }));
  client.interceptors.response.use(readReply, () => Promise.reject(new ApiError(null)));
  return client;
}
