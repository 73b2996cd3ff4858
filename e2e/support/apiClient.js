import { randomUUID } from 'node:crypto';
import axios from 'axios';

/** Returns a client whose methods resolve to the reply's body and reject on an error status. */
export function createApiClient(apiUrl, headers) {
  const client = axios.create({ baseURL: apiUrl, headers: { ...headers, Connection: 'close' } });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const detail = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
      throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${detail}`);
    },
  );
  return {
    get: (path, params) => client.get(path, { params }),
    post: client.post,
    put: client.put,
    patch: client.patch,
    delete: client.delete,
    /** Posts a submission with a new `id`, submitted now. Resolves to the receipt. */
    submit: (path, fields) =>
      client.post(path, { id: randomUUID(), submittedAt: new Date().toISOString(), ...fields }),
  };
}
