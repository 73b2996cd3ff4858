/** An officer's steps in the inbox. */

export async function searchInbox(page, searchText) {
  const isSearchReply = (response) =>
    new URL(response.url()).searchParams.get('search') === searchText;
  await Promise.all([
    page.waitForResponse(isSearchReply),
    page.getByRole('searchbox', { name: 'Boat, licence or receipt' }).fill(searchText),
  ]);
}

/** Opens the newest submission that matches `searchText` and whose row matches `rowName`. */
export async function openInboxSubmission(page, searchText, rowName) {
  await searchInbox(page, searchText);
  await page.getByRole('button', { name: rowName }).first().click();
}

/** Queries the open submission. */
export async function sendQuery(page, note) {
  await page.getByRole('button', { name: 'Query', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Send query' }).click();
}
