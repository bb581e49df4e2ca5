import { createContext } from 'react';

/** What navigation adds to the page in view: `{ onBack, subtitle, tools, guide, aboveTabs, steady }`. */
export default createContext({});
