import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import Index from '@/app/index';
import { advance, renderScreen } from './support/renderScreen';

test('a push with path "/" returns to the open home screen and adds no second one', async () => {
  const view = await renderScreen(Index);
  act(() => router.navigate('/'));
  await advance();
  expect(view.getPathname()).toBe('/discover');
  expect(router.canGoBack()).toBe(false);
});
