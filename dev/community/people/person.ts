import type { Point } from '@/domain/geo';
import type { Gender } from '@/domain/profile/profile';
import type { PromptId } from '@/domain/profile/prompts';

export const HOMES = {
  midtown: { lat: 33.78, lng: -84.38 },
  westEnd: { lat: 33.73, lng: -84.41 },
  oldFourthWard: { lat: 33.76, lng: -84.37 },
  grantPark: { lat: 33.74, lng: -84.37 },
  cascade: { lat: 33.72, lng: -84.46 },
  buckhead: { lat: 33.83, lng: -84.39 },
  kirkwood: { lat: 33.75, lng: -84.33 },
  decatur: { lat: 33.77, lng: -84.3 },
  eastPoint: { lat: 33.68, lng: -84.44 },
  collegePark: { lat: 33.65, lng: -84.45 },
  smyrna: { lat: 33.88, lng: -84.51 },
  marietta: { lat: 33.95, lng: -84.55 },
  stoneMountain: { lat: 33.81, lng: -84.17 },
  sandySprings: { lat: 33.92, lng: -84.38 },
  thirdWard: { lat: 29.73, lng: -95.36 },
  montrose: { lat: 29.75, lng: -95.39 },
  heights: { lat: 29.8, lng: -95.4 },
  pearland: { lat: 29.56, lng: -95.29 },
  missouriCity: { lat: 29.62, lng: -95.54 },
  sugarLand: { lat: 29.62, lng: -95.63 },
  bronzeville: { lat: 41.83, lng: -87.62 },
} satisfies Record<string, Point>;

export interface DemoPerson {
  /** The last two digits of a number in the range that is set aside for fiction. */
  line: number;
  /** The portraits' name, which starts with the gender. */
  face: `${Gender}-${string}`;
  blurred?: boolean;
  age: number;
  pronouns?: string;
  interestedIn: readonly Gender[];
  home: keyof typeof HOMES;
  job: string;
  education: string;
  about: string;
  answers: Partial<Record<PromptId, string>>;
}
