// Browsers need no root view, which would put the gesture library in the website's first download.
export { Fragment as GestureRoot } from 'react';
