export const PROVIDER_NAMES = ['billing', 'media', 'push', 'sms', 'apple', 'overlay'] as const;
type ProviderName = (typeof PROVIDER_NAMES)[number];

/** The settings file that a build is made from. It ships inside the app, so it holds no secret. */
export interface Settings {
  firebase: { apiKey: string; projectId: string; appId?: string };
  /** The address of the `api` Cloud Function. */
  apiUrl: string;
  /** `host:port` of each Firebase emulator. */
  emulators?: { auth: string; firestore: string };
  /** The iOS bundle id and Android package, which is also the audience of Apple's tokens. */
  bundleId: string;
  /** Turns on Apple sign-in in browsers: a Services ID, and a return URL registered for it. */
  appleWeb?: { servicesId: string; returnUrl: string };
  operator: { name: string; email: string };
  sentryDsn?: string;
  /** For each provider, the folder that holds its `app` and `server` halves. */
  providers: Partial<Record<ProviderName, string>>;
  /** Public values that the chosen providers read. */
  providerOptions?: Record<string, string>;
}
