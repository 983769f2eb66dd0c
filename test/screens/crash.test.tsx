import * as Sentry from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { CrashScreen } from '@/components/shell/CrashScreen';

jest.mock('@settings', () => ({ sentryDsn: 'https://key@sentry.example/1' }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('a crash shows a calm screen with Retry, and goes to Sentry with nothing personal', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let fault = new Error('No member 0b5c7e1e-8f0a-4c1d-9b7a-3d2f6a1c9e44');
  function Fragile() {
    if (fault) throw fault;
    return <Text>All is well</Text>;
  }
  renderRouter({ index: { default: Fragile, ErrorBoundary: CrashScreen } });

  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(fault));
  expect(screen.queryByText(/No member/)).toBeNull();
  const [{ beforeSend, sendDefaultPii }] = Sentry.init.mock.lastCall;
  expect(sendDefaultPii).toBe(false);
  expect(
    beforeSend({
      user: { id: 'a' },
      request: { url: '/chat/a_b' },
      breadcrumbs: [{ message: 'Touched Imani' }],
      exception: { values: [{ value: fault.message }] },
    }),
  ).toEqual({ exception: { values: [{ value: 'No member <id>' }] } });

  fault = null;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('All is well')).toBeVisible();
});
