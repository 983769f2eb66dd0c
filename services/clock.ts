let offset = 0;

/** The time by the server's clock, so that a device set wrong still shows the right things. */
export const serverNow = () => Date.now() + offset;

export function setServerTime(now: number): void {
  offset = now - Date.now();
}
