import type { PhotoRef } from '../photos';

export const AD_LIMITS = { sponsor: 40, headline: 60, body: 160, url: 500 } as const;

/** `ads/{id}` */
export interface Ad {
  id: string;
  sponsor: string;
  headline: string;
  body: string;
  url: string;
  photoKey: string | null;
  /** The first and last day that it shows, as `YYYY-MM-DD` where the member is. */
  startsOn: string;
  endsOn: string;
  createdAt: number;
}

/** An ad as a member's deck shows it. */
export interface SponsorCard extends Pick<Ad, 'id' | 'sponsor' | 'headline' | 'body' | 'url'> {
  photo: PhotoRef | null;
}

export function phaseOn({ startsOn, endsOn }: Pick<Ad, 'startsOn' | 'endsOn'>, date: string) {
  if (date < startsOn) return 'scheduled';
  return date > endsOn ? 'ended' : 'running';
}
