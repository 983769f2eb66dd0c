/** What a build puts in the place of a provider that the settings do not name. */
export const provider = undefined;
