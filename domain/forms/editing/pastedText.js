import { foldForSearch } from '../../typed/foldForSearch.js';
import { optionRowsFor } from './options.js';

const tidy = (text) => text.replace(/\s+/g, ' ').trim();

// "# of children" is a question.
const HEADING = /^(?!# ?(?:of |de |d['’]))#+ ?(.+)$/;
const TICK_BOX = /^(?:[☐□▢]|\[ ?\]) ?(.+)$/;
const BULLET = /^(?:[-–•◦○●▪]|\* |\( ?\)|\(?[a-z]\)|[a-z]\. ) ?(.+)$/;
// With no mark after it, a number that the sentence goes on from is a word: "CD4 count".
const NUMBERING =
  /^(?:[A-Z]{0,2}\d+(?:\.\d+)*[a-z]?[.):] |(?:[A-Z]{1,2}\d+|\d+(?:\.\d+)+) (?!\p{Ll}))/u;
const YES_NO = ['yes no', 'oui non'];

const withOptions = ({ labels, ...entry }) => {
  if (!labels?.length) return entry;
  if (YES_NO.includes(foldForSearch(labels.join(' ')))) return { ...entry, type: 'yesno' };
  const options = labels.map((label) => ({ label }));
  return { ...entry, options: optionRowsFor(options, (offset) => `o${offset}`) };
};

/**
 * The questions and sections in a pasted questionnaire, for `addItems`. Each line is a question,
 * required if it ends in "*". Bulleted lines are its options, and "#" starts a section.
 */
export const readPastedQuestions = (text) => {
  const entries = [];
  for (const line of text
    .split(/[\r\n]+/)
    .map(tidy)
    .filter(Boolean)) {
    const [heading, tickBox, bullet] = [HEADING, TICK_BOX, BULLET].map((at) => at.exec(line)?.[1]);
    const question = entries.at(-1)?.labels && entries.at(-1);
    if (heading) {
      entries.push({ kind: 'section', label: heading });
    } else if (question && (tickBox ?? bullet)) {
      question.type = tickBox ? 'multiselect' : 'select';
      question.labels.push(tickBox ?? bullet);
    } else {
      const label = line.replace(NUMBERING, '').replace(/ ?\*$/, '');
      entries.push({ kind: 'question', label, required: line.endsWith('*'), labels: [] });
    }
  }
  return entries.map(withOptions);
};
