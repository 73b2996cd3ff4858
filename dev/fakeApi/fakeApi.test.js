import Ajv from 'ajv/dist/2020';
import axios from 'axios';
import openapi from '../../server/openapi.json';
import accounts from '../accounts.json';
import { HANDLER_BY_ROUTE, createFakeApiAdapter } from '.';
import { FISHER, VESSELS } from './records';

const OPERATION_ID = '11111111-1111-4111-8111-111111111111';
const NOTICE_ID = '22222222-2222-4222-8222-222222222222';
const NOW = new Date().toISOString();
const PRE_TRIP_NOTICE = {
  id: OPERATION_ID,
  submittedAt: NOW,
  vesselId: VESSELS[0].id,
  symbol: 'RQ',
  departAt: NOW,
  landingPlace: 'Bowen',
  crew: 2,
};
const WEIGHT_NOTICE = {
  id: NOTICE_ID,
  submittedAt: NOW,
  operationId: OPERATION_ID,
  kind: 'weight',
  lines: [{ species: '37311078', weightKg: 250 }],
  landingPlace: 'Bowen',
  landedAt: NOW,
};
const BODY_BY_ROUTE = {
  'POST /auth/login': accounts.fisher,
  'POST /officer/authorities': {
    type: 'primary',
    number: 'PCFL-1',
    holderUserId: FISHER.id,
    expiry: '2099-06-30',
  },
  'POST /officer/quota': { category: 'SM', allocationKg: 500 },
  'POST /officer/submissions/{id}/query': { note: 'Check the weight.' },
};

const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(openapi, 'openapi');
let client;

function listSchemaErrors(method, path, { status, data }) {
  const documentedPath = Object.keys(openapi.paths).find(
    (candidate) => candidate.replace(/{\w+}/, '{id}') === path,
  );
  const { responses } = openapi.paths[documentedPath][method.toLowerCase()];
  const { $ref } = responses[status].content['application/json'].schema;
  return ajv.validate(`openapi${$ref}`, data) ? [] : ajv.errors;
}

beforeEach(async () => {
  client = axios.create({ adapter: createFakeApiAdapter() });
  const { data } = await client.post('/auth/login', accounts.fisher);
  client.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  await client.post('/pre-trip-notices', PRE_TRIP_NOTICE);
  await client.post('/quota-notices', WEIGHT_NOTICE);
});

test.each(Object.keys(HANDLER_BY_ROUTE))('the reply to %s matches openapi.json', async (route) => {
  const [method, path] = route.split(' ');
  const url = path.replace('{id}', path.startsWith('/tracker') ? VESSELS[0].id : NOTICE_ID);
  const newSubmission = { id: '33333333-3333-4333-8333-333333333333', submittedAt: NOW };

  const response = await client({ method, url, data: BODY_BY_ROUTE[route] ?? newSubmission });

  expect(listSchemaErrors(method, path, response)).toEqual([]);
});

test('a replayed weight notice is counted once', async () => {
  await client.post('/quota-notices', WEIGHT_NOTICE);

  const { data } = await client.get('/me/quota');

  expect(data.items[0]).toMatchObject({ reportedKg: 650, availableKg: 350 });
});

test('a wrong password is refused', async () => {
  const response = await client.post('/auth/login', { ...accounts.fisher, password: 'wrong' });

  expect(response.status).toBe(401);
});
