// A browser needs neither provider, and leaving them out keeps Reanimated off the first screen.
export { Fragment as InputProviders } from 'react';
