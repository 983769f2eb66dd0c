/** A no-op, because a page without a service worker cannot enumerate its notifications. */
export async function dismissNotifications(): Promise<void> {}
