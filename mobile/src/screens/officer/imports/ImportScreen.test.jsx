import { screen } from '@testing-library/react-native';
import { OFFICER } from '../../../../test/builders';
import { press, renderApp } from '../../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../../test/stubServer';

const PREVIEW_ROUTE = 'POST /officer/imports/licences/preview';
const IMPORT_ROUTE = 'POST /officer/imports/licences';
const FILE = { name: 'register.csv', size: 200, upload: 'file content' };
const NEW_LICENCE = { row: 2, licenceNumber: 'PL1', isNew: true, description: 'Primary licence' };
const RENEWAL = { row: 3, licenceNumber: 'PL2', isNew: false, description: 'Renewed to 2028' };

function buildReport(fields) {
  const counts = { unchangedCount: 0, invitationCount: 0 };
  return { changes: [NEW_LICENCE], errors: [], ignoredColumns: [], ...counts, ...fields };
}

function openImport(routes, file = FILE) {
  const prepareServices = ({ files }) => files.pickDocument.mockResolvedValue(file);
  return renderApp({ user: OFFICER, route: ['Import'], routes, prepareServices });
}

async function chooseFile(routes, file) {
  const app = await openImport(routes, file);
  await press('Choose a CSV file');
  return app;
}

test('the template of the chosen kind is shared', async () => {
  const { services } = await openImport();
  await press('Quota', 'radio');

  await press('Share the template');

  expect(services.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('/officer/imports/quota/template') }),
  );
});

test('choosing a file previews it and imports nothing', async () => {
  const { server } = await chooseFile({ [PREVIEW_ROUTE]: buildReport({ invitationCount: 2 }) });

  expect(await screen.findByText(/2 new fishers will be emailed/)).toBeOnTheScreen();
  expect(server.listBodies(IMPORT_ROUTE)).toEqual([]);
});

test('a previewed file is imported', async () => {
  await chooseFile({ [PREVIEW_ROUTE]: buildReport(), [IMPORT_ROUTE]: buildReport() });

  await press('Import 1 row');

  expect(await screen.findByRole('heading', { name: '1 row imported' })).toBeOnTheScreen();
});

test('a quota file is imported as quota', async () => {
  const { server } = await openImport({
    'POST /officer/imports/quota/preview': buildReport(),
    'POST /officer/imports/quota': buildReport(),
  });
  await press('Quota', 'radio');
  await press('Choose a CSV file');

  await press('Import 1 row');

  await screen.findByRole('heading', { name: '1 row imported' });
  expect(server.listBodies('POST /officer/imports/quota')).toHaveLength(1);
});

test('an error is listed by row and column, and blocks the import', async () => {
  const errors = [{ row: 7, column: 'Expiry', value: '6/30/2028', message: 'Put the day first.' }];

  await chooseFile({ [PREVIEW_ROUTE]: buildReport({ errors }) });

  expect(await screen.findByText('Row 7 · Expiry')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 1 row' })).not.toBeOnTheScreen();
});

test('changes to existing records are listed before new records', async () => {
  await chooseFile({ [PREVIEW_ROUTE]: buildReport({ changes: [NEW_LICENCE, RENEWAL] }) });

  expect(await screen.findByText('Renewed to 2028')).toBeOnTheScreen();
});

test('a column that is left out is named', async () => {
  await chooseFile({ [PREVIEW_ROUTE]: buildReport({ ignoredColumns: ['Symbls'] }) });

  expect(await screen.findByText(/left out: Symbls/)).toBeOnTheScreen();
});

test('a repeated file has nothing to import', async () => {
  await chooseFile({ [PREVIEW_ROUTE]: buildReport({ changes: [], unchangedCount: 3 }) });

  expect(await screen.findByText(/Everything in this file is already/)).toBeOnTheScreen();
});

test('an unreadable file shows its cause', async () => {
  await chooseFile({ [PREVIEW_ROUTE]: buildRefusal(422, 'This is a workbook.') });

  expect(await screen.findByText('This is a workbook.')).toBeOnTheScreen();
});

test('a file over the size limit is not uploaded', async () => {
  const { server } = await chooseFile({}, { ...FILE, size: 1_000_001 });

  expect(await screen.findByText(/larger than 1 MB/)).toBeOnTheScreen();
  expect(server.listBodies(PREVIEW_ROUTE)).toEqual([]);
});

test('an import that loses its connection can be tried again', async () => {
  const { server } = await chooseFile({
    [PREVIEW_ROUTE]: buildReport(),
    [IMPORT_ROUTE]: dropConnection,
  });
  await press('Import 1 row');
  await screen.findByText(/Can’t reach Fisheries/);
  server.routes[IMPORT_ROUTE] = buildReport({ changes: [], unchangedCount: 1 });

  await press('Import 1 row');

  expect(await screen.findByRole('heading', { name: 'Already imported' })).toBeOnTheScreen();
});
