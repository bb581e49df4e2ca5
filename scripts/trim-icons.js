import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { filesUnder, inProject } from './project.js';

const LIBRARY = 'node_modules/@react-native-vector-icons/material-icons';
const FONT = inProject('.cache/icons/MaterialIcons.woff2');
const GLYPHS = inProject('.cache/icons/MaterialIcons.json');

/** Every icon whose name stands in quotes in the app's code. A name made from parts is missed. */
const usedGlyphs = () => {
  const code = filesUnder('src', 'domain').map((file) => readFileSync(inProject(file), 'utf8'));
  const quoted = new Set(code.join('\n').match(/(?<=')[a-z0-9-]+(?=')/g));
  const all = JSON.parse(readFileSync(inProject(LIBRARY, 'glyphmaps/MaterialIcons.json')));
  return Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
};

/** A Vite plugin that cuts the icon font, and its table of names, down to the icons in use. */
export const trimIcons = () => ({
  name: 'trim-icons',
  apply: 'build',
  config: async () => {
    const glyphs = usedGlyphs();
    const whole = readFileSync(inProject(LIBRARY, 'fonts/MaterialIcons.ttf'));
    const characters = String.fromCodePoint(...Object.values(glyphs));
    mkdirSync(inProject('.cache/icons'), { recursive: true });
    writeFileSync(FONT, await subsetFont(whole, characters, { targetFormat: 'woff2' }));
    writeFileSync(GLYPHS, JSON.stringify(glyphs));
    const alias = [
      { find: /^.*\/fonts\/MaterialIcons\.ttf$/, replacement: FONT },
      { find: /^.*\/glyphmaps\/MaterialIcons\.json$/, replacement: GLYPHS },
    ];
    return { resolve: { alias } };
  },
});
