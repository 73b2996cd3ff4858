import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getTimeFromNow } from '../../../test/builders';
import { pickTime, press, renderApp, typeText } from '../../../test/renderApp';
import { buildTracker } from '../../../test/trackerBuilders';
import { MS_PER_HOUR, MS_PER_MINUTE, toMs } from '../../domain/time';

const FIX_LABEL = 'GPS, within 8 m';

/** `location` replaces functions of the fake location service. */
function openForm(location = {}, tracker = buildTracker(180)) {
  return renderApp({
    route: ['ManualReport'],
    routes: { 'GET /tracker/vessel-1': tracker },
    prepareServices: (services) => Object.assign(services.location, location),
  });
}

const openDeniedForm = () => openForm({ getPermission: async () => 'denied' });

function buildFix(fields) {
  return { lat: -19.5, lon: 148.5, accuracyMetres: 8, takenAtMs: Date.now(), ...fields };
}

async function typePosition(latDegrees, latMinutes, lonDegrees, lonMinutes) {
  await typeText('Latitude degrees', latDegrees);
  await typeText('Latitude minutes', latMinutes);
  await typeText('Longitude degrees', lonDegrees);
  await typeText('Longitude minutes', lonMinutes);
}

async function resumeHourOldDraft() {
  const app = await openDeniedForm();
  await typePosition('19', '30', '148', '30');
  jest.setSystemTime(Date.now() + MS_PER_HOUR);
  await app.restart();
  await app.navigate('ManualReport');
  return app;
}

async function submitReport({ server }) {
  await press('Submit position');
  await screen.findByText('Received by Fisheries');
  return server.listBodies('POST /manual-position-reports')[0];
}

jest.useFakeTimers({ advanceTimers: true });

test('the form takes a fix by itself, and reports it with the time of the fix', async () => {
  const fix = buildFix({ takenAtMs: Date.now() - MS_PER_MINUTE });
  const app = await openForm({ getCurrentFix: async () => fix });
  await screen.findByText(FIX_LABEL);

  const body = await submitReport(app);

  expect(body).toMatchObject({ vesselId: 'vessel-1', lat: -19.5, lon: 148.5, note: null });
  expect(toMs(body.at)).toBe(fix.takenAtMs);
});

test('a typed position is south and east, and keeps a time that was chosen first', async () => {
  const app = await openDeniedForm();
  const at = getTimeFromNow(-30).replace(/\d\d\.\d+Z/, '00.000Z');
  await pickTime('Time at this position', at);
  await typePosition('19', '55,200', '148', '30');

  expect(await submitReport(app)).toMatchObject({ lat: -19.92, lon: 148.5, at });
});

test('the permission is asked for only after a tap', async () => {
  const { services } = await openForm({ getPermission: async () => 'undetermined' });
  await screen.findByText(/Your phone will ask first/);
  expect(services.location.requestPermission).not.toHaveBeenCalled();

  await press('Use my GPS position');

  expect(await screen.findByText(FIX_LABEL)).toBeOnTheScreen();
});

test('a permission that is denied for good links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openForm({ getPermission: async () => 'blocked' });

  await press('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('location services that are off are named as the cause', async () => {
  await openForm({ getIsEnabled: async () => false });

  expect(await screen.findByText(/Location is turned off.*plotter/)).toBeOnTheScreen();
});

test.each([
  ['no fix', () => new Promise(() => {})],
  ['only a fix 3 hours old', async () => buildFix({ takenAtMs: Date.now() - 3 * MS_PER_HOUR })],
])('with %s, manual entry is offered after 15 seconds', async (_name, getCurrentFix) => {
  await openForm({ getCurrentFix });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText(/No GPS fix yet.*type the position/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude degrees')).toHaveDisplayValue('');
});

test('a fix that arrives after typing has begun replaces nothing', async () => {
  let deliverFix;
  await openForm({ getCurrentFix: () => new Promise((resolve) => (deliverFix = resolve)) });
  await typeText('Latitude degrees', '20');

  await act(async () => deliverFix(buildFix()));

  expect(screen.getByLabelText('Latitude degrees')).toHaveDisplayValue('20');
});

test('a draft with an old fix reports a new fix at its own time', async () => {
  const app = await openForm();
  await screen.findByText(FIX_LABEL);
  await typeText('Note (optional)', 'Blown fuse');
  jest.setSystemTime(Date.now() + MS_PER_HOUR);
  const fix = buildFix();
  app.services.location.getCurrentFix = async () => fix;
  await app.restart();

  await app.navigate('ManualReport');
  await screen.findByText('19° 30.000′ S');

  expect(toMs((await submitReport(app)).at)).toBe(fix.takenAtMs);
});

test('the automatic fix saves no draft', async () => {
  const app = await openForm();
  await screen.findByText(FIX_LABEL);

  await app.navigate('Drafts');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('a draft with a typed position says how old its time is', async () => {
  await resumeHourOldDraft();

  expect(await screen.findByText(/where you were 1 h ago/)).toBeOnTheScreen();
});

test('a position that is typed over an old draft takes the current time', async () => {
  const app = await resumeHourOldDraft();
  const resumedAtMs = Date.now();

  await typeText('Latitude minutes', '35');

  expect(toMs((await submitReport(app)).at)).toBeGreaterThanOrEqual(resumedAtMs);
});

test('an approximate fix is marked as rough', async () => {
  await openForm({ getCurrentFix: async () => buildFix({ accuracyMetres: 3000 }) });

  expect(await screen.findByText('Rough fix, within 3,000 m')).toBeOnTheScreen();
});

test('a fix can be corrected by hand', async () => {
  await openForm();

  await press('Change the position by hand');

  expect(screen.getByLabelText('Latitude minutes')).toHaveDisplayValue('42.180');
});

test('a position far from Queensland gets a warning and can still be sent', async () => {
  const app = await openDeniedForm();
  await typePosition('19', '30', '148', '30');

  await press('South. Change to North');

  expect(screen.getByText(/a long way from Queensland.*S and E/)).toBeOnTheScreen();
  expect(await submitReport(app)).toMatchObject({ lat: 19.5 });
});

test('an impossible distance from the last ping gets a warning', async () => {
  await openDeniedForm();

  await typePosition('24', '42.180', '148', '51.300');

  expect(screen.getByText(/300 nautical miles.*check the numbers/)).toBeOnTheScreen();
});

test('invalid minutes are named in the error', async () => {
  await openDeniedForm();
  await typePosition('19', '30', '148', '75');

  await press('Submit position');

  expect(await screen.findByText(/longitude’s minutes as a number under 60/)).toBeOnTheScreen();
});

test('a future time is refused', async () => {
  await openForm();
  await pickTime('Time at this position', getTimeFromNow(30));

  await press('Submit position');

  expect(await screen.findByText('Choose a time that has already passed.')).toBeOnTheScreen();
});

test('the form is not offered while the tracker is reporting', async () => {
  await openForm({}, buildTracker(5));

  expect(await screen.findByText('No report needed')).toBeOnTheScreen();
});
