import settings from '@settings';
import type { ErrorEvent } from '@sentry/react-native';
import { Platform } from 'react-native';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Touches, logs, routes and requests can all carry names, ids or messages, so none is sent. */
function withoutPersonalData({
  breadcrumbs,
  request,
  user,
  extra,
  transaction,
  ...event
}: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((error) => ({
    ...error,
    value: error.value?.replace(ID, '<id>'),
  }));
  return { ...event, exception: { values } };
}

async function startSentry() {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn: settings.sentryDsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  return Sentry;
}

let sentry: ReturnType<typeof startSentry> | undefined;
const loadSentry = () => (sentry ??= startSentry());

export function reportError(error: unknown): void {
  if (!settings.sentryDsn) return console.error(error);
  loadSentry().then((Sentry) => Sentry.captureException(error), console.error);
}

if (settings.sentryDsn && Platform.OS === 'web') {
  // Sentry weighs a third of the first screen, so a browser fetches it at the first error.
  addEventListener('error', ({ error }) => !sentry && reportError(error));
  addEventListener('unhandledrejection', ({ reason }) => !sentry && reportError(reason));
} else if (settings.sentryDsn) {
  void loadSentry();
}
