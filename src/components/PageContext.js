import { createContext } from 'react';

/** What navigation adds to the page in view: `{ onBack, subtitle, tools, aboveTabs, steady }`. */
export default createContext({});
