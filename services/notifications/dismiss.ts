import { canLoadLibrary, loadLibrary } from './library';

/** Removes the app's delivered notifications, which contain names and message previews. */
export async function dismissNotifications(): Promise<void> {
  if (!canLoadLibrary()) return;
  const library = await loadLibrary();
  await library.dismissAllNotificationsAsync();
}
