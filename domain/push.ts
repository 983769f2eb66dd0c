/** The kinds of notification that a member can turn off. */
export const OPTIONAL_PUSH_KINDS = ['match', 'message', 'request', 'lounge'] as const;
type OptionalPushKind = (typeof OPTIONAL_PUSH_KINDS)[number];
type PushKind = OptionalPushKind | 'application' | 'account';

export interface PushEvent {
  /** The same when a delivery is repeated, so that a provider can collapse the two. */
  id: string;
  kind: PushKind;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

/** `preferences/{uid}`, written by its owner. */
export type Preferences = Record<OptionalPushKind, boolean> & {
  previews: boolean;
  /** A request that holds one of these is put out of sight. */
  hiddenWords: string[];
};

export const DEFAULT_PREFERENCES: Preferences = {
  match: true,
  message: true,
  request: true,
  lounge: true,
  previews: false,
  hiddenWords: [],
};
