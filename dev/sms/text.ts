export interface TextMessage {
  id: string;
  phone: string;
  text: string;
  sentAt: number;
}

export const inboxPath = (phone?: string) =>
  phone ? `/sms?phone=${encodeURIComponent(phone)}` : '/sms';

/** The code in the newest text of an inbox. */
export function newestCode([newest]: TextMessage[]): string {
  const code = newest?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error('No code has been sent to that number.');
  return code;
}
