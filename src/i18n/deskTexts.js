import { addEnglish } from '.';
import desk from './locales/en/desk';

// A first visit has no use for these. A screen that loads on demand gets them from its frame; other
// code that loads on demand, and needs them, imports this file.
addEnglish(desk);
