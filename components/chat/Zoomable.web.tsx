// A browser zooms by itself.
export { Fragment as Zoomable } from 'react';
