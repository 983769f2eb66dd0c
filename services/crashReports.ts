import settings from '@settings';
import type { ErrorEvent } from '@sentry/react-native';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Touches, logs, routes and requests can all carry names, ids or messages, so none is sent. */
export function withoutPersonalData({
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

const sentry = settings.sentryDsn
  ? import('@sentry/react-native').then((Sentry) => {
      Sentry.init({
        dsn: settings.sentryDsn,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        beforeSend: withoutPersonalData,
      });
      return Sentry;
    })
  : undefined;

export function reportError(error: unknown): void {
  if (sentry) void sentry.then((Sentry) => Sentry.captureException(error));
  else console.error(error);
}
