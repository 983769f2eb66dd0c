// Browsers and Node have Intl.PluralRules. The phones' twin of this file adds it.
export {};
