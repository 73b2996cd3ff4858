import { act, screen } from '@testing-library/react-native';
import { buildAuthorities, getTimeFromNow, PRIMARY_VESSEL } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { dropConnection } from '../../../test/stubServer';
import { buildManualReport, buildTracker } from '../../../test/trackerBuilders';

const PRIMARY_ROUTE = 'GET /tracker/vessel-1';

function openTracker(tracker, options) {
  const routes = { [PRIMARY_ROUTE]: tracker, 'GET /tracker/vessel-2': buildTracker(180) };
  return renderApp({ route: ['Tracker'], routes, ...options });
}

const getReportButton = () => screen.getByRole('button', { name: 'Report my position' });

jest.useFakeTimers({ advanceTimers: true });

test('the tracker ID, last ping and position are shown', async () => {
  await openTracker(buildTracker(184));

  expect(await screen.findByText('Last ping 3 h 4 min ago')).toBeOnTheScreen();
  expect(screen.getByText('VT-20417')).toBeOnTheScreen();
  expect(screen.getByText('19° 42.180′ S 148° 51.300′ E')).toBeOnTheScreen();
});

test('a reporting tracker disables the manual report and says why', async () => {
  await openTracker(buildTracker(5));

  expect(await screen.findByText(/no need to report by hand/)).toBeOnTheScreen();
  expect(getReportButton()).toBeDisabled();
});

test('a silent tender disables the manual report and says why', async () => {
  await openTracker(buildTracker(180));

  await press('Dory 1', 'radio');

  expect(screen.getByText('Manual reports are for your primary boat only.')).toBeOnTheScreen();
  expect(getReportButton()).toBeDisabled();
});

test('an ineligible fisher cannot report', async () => {
  const app = await openTracker(buildTracker(180));
  app.server.routes['GET /me/authorities'] = buildAuthorities({
    eligible: false,
    ineligibilityCause: 'primary_licence_suspended',
    primaryLicence: { status: 'suspended' },
  });

  await app.publishTopics(['authorities']);

  expect(await screen.findByText(/while your licence isn’t active/)).toBeOnTheScreen();
  expect(getReportButton()).toBeDisabled();
});

test('the status changes as time passes, with no new reply', async () => {
  await openTracker(buildTracker(29));
  await screen.findByText('Reporting');

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(screen.getByText('Delayed')).toBeOnTheScreen();
});

test('the status is read again every minute', async () => {
  const app = await openTracker(buildTracker(180));
  app.server.routes[PRIMARY_ROUTE] = () => buildTracker(0);

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByText('Reporting')).toBeOnTheScreen();
});

test('an old sync shows "Can’t check" with the last known status, and allows a report', async () => {
  await openTracker(buildTracker(181, { checkedAt: getTimeFromNow(-180) }));

  expect(await screen.findByText('Can’t check')).toBeOnTheScreen();
  expect(screen.getByText(/^Reporting when last checked/)).toBeOnTheScreen();
  expect(getReportButton()).toBeEnabled();
});

test('a first read that failed can be retried', async () => {
  const app = await openTracker(dropConnection);
  await screen.findByText('This phone hasn’t loaded its status yet');
  app.server.routes[PRIMARY_ROUTE] = buildTracker(5);

  await press('Try again');

  expect(await screen.findByText('Reporting')).toBeOnTheScreen();
});

test('a tracker that never pinged says so', async () => {
  await openTracker(buildTracker(null));

  expect(await screen.findByText('Fisheries has never had a ping from it')).toBeOnTheScreen();
});

test('a boat with no tracker says so', async () => {
  const authorities = buildAuthorities({ vessels: [{ ...PRIMARY_VESSEL, trackerId: null }] });

  await openTracker(buildTracker(null, { trackerId: null }), { authorities });

  expect(await screen.findByText('None is registered for this boat')).toBeOnTheScreen();
});

test('a feed outage is not blamed on the tracker', async () => {
  await openTracker(buildTracker(180, { isFeedOutage: true }));

  expect(await screen.findByText(/your tracker may be fine/)).toBeOnTheScreen();
});

test('the strip is described for a screen reader', async () => {
  const pingPeriods = [{ firstAt: getTimeFromNow(-720), lastAt: getTimeFromNow(-184) }];

  await openTracker(buildTracker(184, { pingPeriods }));

  const name = 'Last 12 hours: 9 h with pings, 3 h with no pings';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('earlier reports are shown on request, with their state', async () => {
  const manualReports = [1, 2, 3, 4, 5].map((hours) => buildManualReport(`${hours}`, hours * 60));
  manualReports.push(buildManualReport('6', 360, { state: 'acknowledged' }));
  await openTracker(buildTracker(420, { manualReports }));

  await press('Show earlier reports');

  expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
});

test('the chip on Home opens the Tracker screen', async () => {
  await openTracker(buildTracker(45), { route: undefined });

  await press('Tracker delayed');

  expect(await screen.findByText('Last ping 45 min ago')).toBeOnTheScreen();
});

test('the pre-trip form warns of a tracker that is not reporting', async () => {
  await openTracker(buildTracker(180), { route: ['PreTripNotice'] });

  expect(await screen.findByText(/^The tracker on Coral Dawn is not rep.*leave/)).toBeOnTheScreen();
});
