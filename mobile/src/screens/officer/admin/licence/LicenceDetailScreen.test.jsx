import { screen } from '@testing-library/react-native';
import {
  buildLicenceDetail,
  FISHER_LICENCE,
  PRIMARY_LICENCE,
  renderLicence,
} from '../../../../../test/adminBuilders';
import { buildPage, buildQuotaUnit, FISHER } from '../../../../../test/builders';
import { press, typeText } from '../../../../../test/renderApp';
import { buildRefusal, dropConnection } from '../../../../../test/stubServer';

const PATH = '/officer/authorities/licence-2';
const ASSOCIATION_PATH = '/officer/authorities/licence-1/association';

/** Renders `licence` on a server that accepts `route`, and returns a reader of its bodies. */
async function renderAccepting(route, licence = buildLicenceDetail(), routes = {}) {
  const { server } = await renderLicence(licence, { ...routes, [route]: null });
  return () => server.listBodies(route);
}

describe('status', () => {
  test('a suspension needs a reason', async () => {
    await renderLicence(buildLicenceDetail());
    await press('Suspend');

    await press('Suspend licence');

    expect(await screen.findByText('Type the reason.')).toBeOnTheScreen();
  });

  test('a failed suspension keeps the typed reason', async () => {
    await renderLicence(buildLicenceDetail(), { [`POST ${PATH}/suspend`]: dropConnection });
    await press('Suspend');
    await typeText('Reason', 'Unpaid fees');

    await press('Suspend licence');

    await screen.findByText(/Can’t reach Fisheries/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Unpaid fees');
  });

  test('another officer’s suspension appears live', async () => {
    const app = await renderLicence(buildLicenceDetail());
    await screen.findByRole('button', { name: 'Suspend' });
    const suspension = { startsAt: '2027-01-08T06:30:00Z', reason: 'Unpaid fees' };
    app.server.routes[`GET ${PATH}`] = buildLicenceDetail({ status: 'suspended', suspension });

    await app.publishTopics(['authorities']);

    expect(await screen.findByRole('button', { name: 'Reinstate' })).toBeOnTheScreen();
  });

  test('the quick choices of a renewal are after the current expiry', async () => {
    await renderLicence(buildLicenceDetail({ expiry: '2090-10-18' }));

    await press('Renew');

    expect(screen.getByRole('button', { name: '30 Jun 2091' })).toBeOnTheScreen();
  });

  test('a renewal adds a year by default', async () => {
    const licence = buildLicenceDetail({ expiry: '2090-06-30' });
    const listBodies = await renderAccepting(`POST ${PATH}/renew`, licence);
    await press('Renew');

    await press('Renew licence');

    expect(listBodies()).toEqual([{ expiry: '2091-06-30' }]);
  });
});

test('a licence leads to the account of its holder', async () => {
  const holder = { ...FISHER, status: 'active', licences: [], sessions: [] };
  await renderLicence(buildLicenceDetail({ holderUserId: holder.id }), {
    [`GET /officer/users/${holder.id}`]: holder,
  });

  await press(/Holder’s account/);

  expect(await screen.findByText(holder.email)).toBeOnTheScreen();
});

describe('set-up', () => {
  test('a complete licence shows no checklist', async () => {
    await renderLicence(buildLicenceDetail());

    await screen.findByRole('heading', { name: 'PL20001' });

    expect(screen.queryByText('Finish setting up')).toBeNull();
  });

  test('the checklist names what is missing', async () => {
    const setup = { primaryLicence: null, isAssociated: false, hasQuota: false };
    await renderLicence(buildLicenceDetail({ ...FISHER_LICENCE, associatedLicences: [], setup }));

    expect(await screen.findByLabelText('Fisher licence: done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Primary licence: missing')).toBeOnTheScreen();
  });

  test('the holder’s own licences are linked without a search', async () => {
    const licence = buildLicenceDetail({ associatedLicences: [], setup: { isAssociated: false } });
    const listBodies = await renderAccepting(`PUT ${ASSOCIATION_PATH}`, licence);
    await press('Link the licences');

    await press('Save link');

    expect(listBodies()).toEqual([{ primaryLicenceId: 'licence-2' }]);
  });

  test('a primary licence with no symbol is not complete', async () => {
    const setup = { primaryLicence: { ...PRIMARY_LICENCE, symbols: [] } };

    await renderLicence(buildLicenceDetail({ symbols: [], setup }));

    expect(await screen.findByRole('button', { name: 'Choose symbols' })).toBeOnTheScreen();
  });

  test('the first boat is the primary one', async () => {
    const setup = { primaryLicence: { ...PRIMARY_LICENCE, primaryVesselId: null } };
    const licence = buildLicenceDetail({ vessels: [], setup });
    const listBodies = await renderAccepting(`POST ${PATH}/vessels`, licence);
    await press('Add primary boat');
    await typeText('Boat name', 'Kestrel');
    await typeText('Boat mark', 'FQ52');

    await press('Save boat');

    expect(listBodies()).toEqual([
      { name: 'Kestrel', mark: 'FQ52', trackerId: null, isPrimary: true },
    ]);
  });
});

describe('symbols, boats and fishers', () => {
  test('a removed symbol is left out of the saved symbols', async () => {
    const licence = buildLicenceDetail({ symbols: ['L2', 'RQ'] });
    const listBodies = await renderAccepting(`PUT ${PATH}/symbols`, licence);
    await press('Change symbols');
    await press('Remove L2');

    await press('Save symbols');

    expect(listBodies()).toEqual([{ symbols: ['RQ'] }]);
  });

  test('a refused removal of a boat gives the reason', async () => {
    const refusal = buildRefusal(409, 'Coral Dawn has been removed from the licence.');
    await renderLicence(buildLicenceDetail(), { 'DELETE /officer/vessels/vessel-1': refusal });
    await press(/Coral Dawn/);
    await press('Remove from licence');

    await press('Remove boat');

    expect(await screen.findByText(/has been removed/)).toBeOnTheScreen();
  });

  test('a fisher is linked from the primary licence', async () => {
    const listBodies = await renderAccepting(
      `PUT ${ASSOCIATION_PATH}`,
      buildLicenceDetail({ associatedLicences: [] }),
      { 'GET /officer/authorities': buildPage([FISHER_LICENCE]) },
    );
    await press('Link a fisher');
    await press('Fisher licence: Choose');
    await press(/CF10001/);

    await press('Save link');

    expect(listBodies()).toEqual([{ primaryLicenceId: 'licence-2' }]);
  });

  test('a link is ended after a confirmation', async () => {
    const licence = buildLicenceDetail({
      ...FISHER_LICENCE,
      associatedLicences: [PRIMARY_LICENCE],
    });
    const listBodies = await renderAccepting(`DELETE ${ASSOCIATION_PATH}`, licence);
    await press('End this link');

    await press('End link');

    expect(listBodies()).toHaveLength(1);
  });
});

describe('quota', () => {
  async function typeReduction(weightText) {
    await press(/Coral trout/);
    await press('Take away', 'radio');
    await typeText('Amount in kg', weightText);
    await typeText('Reason', 'Leased out');
  }

  test('an ended season is listed only on request', async () => {
    const quotaUnits = [buildQuotaUnit({ season: '2019-20', endsOn: '2020-06-30' })];
    await renderLicence(buildLicenceDetail({ quotaUnits }));
    await screen.findByText('Show earlier seasons');
    expect(screen.queryByText('2019-20')).toBeNull();

    await press('Show earlier seasons');

    expect(screen.getByText('2019-20')).toBeOnTheScreen();
  });

  test('an allocation names the chosen season', async () => {
    const listBodies = await renderAccepting('POST /officer/quota');
    await press('Allocate quota');
    await press(/^Quota category/);
    await press('Coral trout', 'radio');
    await press('Next', 'radio');
    await typeText('Allocation in kg', '1 250,5');

    await press('Save allocation');

    expect(listBodies()).toEqual([
      { licenceId: 'licence-2', category: 'CT', season: '2027-28', allocationKg: 1250.5 },
    ]);
  });

  test('an adjustment applies to the allocation as another officer left it', async () => {
    const route = 'POST /officer/quota/unit-1/adjust';
    const app = await renderLicence(buildLicenceDetail(), { [route]: null });
    await typeReduction('100');
    const quotaUnits = [buildQuotaUnit({ allocationKg: 2000 })];
    app.server.routes[`GET ${PATH}`] = buildLicenceDetail({ quotaUnits });
    await app.publishTopics(['authorities']);
    await screen.findByText(/becomes 1,900 kg/);

    await press('Save adjustment');

    expect(app.server.listBodies(route)).toEqual([
      { previousAllocationKg: 2000, allocationKg: 1900, reason: 'Leased out' },
    ]);
  });

  test('a reduction below the reported weight warns', async () => {
    await renderLicence(buildLicenceDetail());

    await typeReduction('650');

    expect(screen.getByText(/puts the licence 50 kg over quota/)).toBeOnTheScreen();
  });

  test('a reduction below zero is refused', async () => {
    await renderLicence(buildLicenceDetail());
    await typeReduction('1000.01');

    await press('Save adjustment');

    expect(await screen.findByText('You can take away at most 1,000 kg.')).toBeOnTheScreen();
  });
});
