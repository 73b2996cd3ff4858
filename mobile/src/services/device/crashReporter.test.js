import * as Sentry from '@sentry/react-native';
import { createCrashReporter, removeUserContent } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

const DSN = 'https://key@sentry.invalid/1';

test('with no DSN, Sentry is never started or called', () => {
  createCrashReporter(undefined).reportError(new Error('Test'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('reports carry the version and build number', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.calls[0][0]).toMatchObject({ release: 'landfall@1.0.0', dist: '1' });
});

test('no breadcrumbs are recorded, and events are filtered', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.calls[0][0]).toMatchObject({
    maxBreadcrumbs: 0,
    beforeSend: removeUserContent,
  });
});

test('a filtered event keeps only the error type and stack of what could hold input', () => {
  const stacktrace = { frames: [{ function: 'submit' }] };

  const event = removeUserContent({
    breadcrumbs: [{ message: 'POST /tep-reports' }],
    extra: { lat: -16.92 },
    request: { data: '250 kg' },
    exception: { values: [{ type: 'RangeError', value: 'Invalid latitude -16.92', stacktrace }] },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'RangeError', stacktrace }] } });
});
