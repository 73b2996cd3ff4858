/** Compares what a phone saved and shows with what the server holds. */
import { findBlockingItem, listFailedItems } from '../../mobile/src/domain/outboxOrder';
import { isReceived } from '../../mobile/src/domain/submissions';
import { QUOTA_CATEGORY_BY_SPECIES } from './trips';

const toHundredths = (weightKg) => Math.round(weightKg * 100);

export async function readServerState(apiUrl, account) {
  async function getJson(path) {
    const headers = { Authorization: `Bearer ${account.token}`, Connection: 'close' };
    const response = await fetch(apiUrl + path, { headers });
    if (!response.ok) throw new Error(`GET ${path} returned ${response.status}.`);
    return response.json();
  }

  const submissions = [];
  let query = '';
  do {
    const { items, nextCursor } = await getJson(`/me/submissions${query}`);
    submissions.push(...items);
    query = nextCursor && `?cursor=${encodeURIComponent(nextCursor)}`;
  } while (query);

  // Summed over all seasons, so that a run across a season's start gives the same totals.
  const reportedHundredths = {};
  for (const { category, reportedKg } of (await getJson('/me/quota')).items) {
    reportedHundredths[category] = (reportedHundredths[category] ?? 0) + toHundredths(reportedKg);
  }
  return { submissions, reportedHundredths };
}

/** Sums the quota debits of `receivedItems` with none of the app's or the server's code. */
function addReportedHundredths(initialHundredths, receivedItems) {
  const totals = { ...initialHundredths };
  const supersededIds = new Set(receivedItems.map(({ content }) => content.supersedesId));
  for (const { id, content } of receivedItems) {
    if (!['weight', 'retained'].includes(content.kind) || supersededIds.has(id)) continue;
    for (const { species, weightKg } of content.lines) {
      totals[QUOTA_CATEGORY_BY_SPECIES[species]] += toHundredths(weightKg);
    }
  }
  return totals;
}

function listReceipts(submissions) {
  return submissions.map(({ id, receiptNo }) => `${id} ${receiptNo}`).sort();
}

/** Returns expected and actual values, from the server's state before and after `phone` ran. */
export function reconcilePhone(phone, stateBefore, stateAfter) {
  const items = phone.outboxItems;
  const earlierIds = new Set(stateBefore.submissions.map(({ id }) => id));
  const receivedItems = items.filter(isReceived);
  const failedItems = listFailedItems(items);
  const blockedItems = items.filter((item) => findBlockingItem(item, failedItems));
  return {
    receivedItems,
    failedItems,
    blockedItems,
    savedIds: phone.submissions.map(({ id }) => id).sort(),
    accountedIds: [...receivedItems, ...failedItems, ...blockedItems].map(({ id }) => id).sort(),
    phoneReceipts: listReceipts(receivedItems),
    serverReceipts: listReceipts(stateAfter.submissions.filter(({ id }) => !earlierIds.has(id))),
    expectedHundredths: addReportedHundredths(stateBefore.reportedHundredths, receivedItems),
    reportedHundredths: stateAfter.reportedHundredths,
    reportedErrors: phone.reportedErrors,
  };
}
