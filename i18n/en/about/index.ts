import { privacy } from './privacy';
import { safety } from './safety';
import { terms } from './terms';
import { values } from './values';

/** Kept out of `t`, so that only the route that shows these long texts loads them. */
export const ARTICLES = { values, safety, terms, privacy };
