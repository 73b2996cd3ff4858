import openapi from '../server/openapi.json';
import { createApiClient } from './support/apiClient';
import { expect, test } from './support/fixtures';

const { EntityType, Flag, NoticeKind, SubmissionState } = openapi.components.schemas;
// A reply is shown in the thread of its query, and is not an inbox item.
const LISTED_ENTITY_TYPES = EntityType.enum.filter((entityType) => entityType !== 'query_reply');

const VALUES_BY_FILTER = {
  entityType: LISTED_ENTITY_TYPES,
  kind: NoticeKind.enum,
  state: SubmissionState.enum,
  flag: Flag.enum,
};

for (const [filterName, values] of Object.entries(VALUES_BY_FILTER)) {
  test(`the seeded inbox has every ${filterName}`, async ({ seededAccounts, backend, request }) => {
    const login = await request.post(`${backend.apiUrl}/auth/login`, {
      data: seededAccounts.officer,
    });
    const api = createApiClient(backend.apiUrl, {
      Authorization: `Bearer ${(await login.json()).token}`,
    });

    for (const value of values) {
      const { items } = await api.get('/officer/submissions', { [filterName]: value, limit: 1 });
      expect(items, `${filterName}=${value}`).toHaveLength(1);
    }
  });
}
