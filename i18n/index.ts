import './plurals';
import { createInstance } from 'i18next';
import * as features from './en';

type Features = typeof features;
type Singular<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

/** Every refusal has a sentence, so the sentences are also the list of error codes. */
export type ErrorCode = {
  [Name in keyof Features]: Singular<keyof Features[Name]['errors']>;
}[keyof Features];
export type TextKey =
  Paths<{ [Name in keyof Features]: Features[Name]['text'] }> | `errors.${ErrorCode}`;
export type TextValues = Record<string, string | number>;

const entries = Object.entries(features);
const translation = {
  ...Object.fromEntries(entries.map(([name, { text }]) => [name, text])),
  errors: Object.fromEntries(entries.flatMap(([, { errors }]) => Object.entries(errors))),
};

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  // Sentences go to Text components and notifications, never into HTML.
  interpolation: { escapeValue: false },
});

export function t(key: TextKey, values: TextValues = {}): string {
  const count = typeof values.count === 'number' ? values.count : undefined;
  return i18n.t(key, { count, replace: values });
}
