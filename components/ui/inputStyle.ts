/** What an input needs beyond its look. A phone's grows with its text and has no focus ring. */
export const inputStyle: object = {};
