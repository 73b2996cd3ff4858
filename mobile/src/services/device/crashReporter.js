import * as Sentry from '@sentry/react-native';
import { appVersion, buildNumber } from '../../config/appInfo';

/** Keeps an event's error type and stack, and drops every part that could quote user input. */
export function removeUserContent(event) {
  const { breadcrumbs, extra, message, request, user, ...safeEvent } = event;
  const exceptions = event.exception?.values?.map(({ value, ...exception }) => exception);
  return { ...safeEvent, exception: { values: exceptions } };
}

/** With no `dsn`, returns a reporter that does nothing. */
export function createCrashReporter(dsn) {
  if (!dsn) return { reportError() {} };
  Sentry.init({
    dsn,
    release: `landfall@${appVersion}`,
    dist: buildNumber,
    sendDefaultPii: false,
    // Native crash reports skip `beforeSend`, so breadcrumbs are never recorded at all.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: removeUserContent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
