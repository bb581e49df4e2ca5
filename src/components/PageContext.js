import { createContext } from 'react';

/** What navigation adds to the header of the page in view: `{ onBack, subtitle, tools }`. */
export default createContext({});
