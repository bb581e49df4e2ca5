import { tableOfQuestion } from '../../../domain/summary/table';
import { escapeHtml } from '../../components/escapeHtml';
import { colors, series } from '../../themes';
import { words, write, writeShare } from './words';

const STYLE = `<style>
  @page { margin: 14mm }
  .summary { font: 9pt/1.35 system-ui, sans-serif; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  .summary h1 { margin: 0; color: ${colors.ink} }
  .summary p { margin: 3pt 0 }
  .summary table { width: 100%; margin-top: 12pt; border-collapse: collapse; table-layout: fixed; break-inside: avoid }
  .summary th { color: ${colors.ink}; background: ${colors.card} }
  .summary td, .summary th { padding: 2pt 4pt; border-bottom: 0.5pt solid ${colors.grid}; text-align: right; overflow-wrap: break-word }
  .summary tr > :first-child { width: 40%; text-align: start }
  .summary .base { color: ${colors.muted} }
  .summary .bar { height: 4pt; margin-left: auto; background: ${series[0]} }
</style>`;

const cellOf = ({ value, share }) =>
  share === undefined
    ? `<td>${write(value)}</td>`
    : `<td>${write(value)} (${writeShare(share)})<div class="bar" style="width: ${share * 100}%"></div></td>`;

const tableOf = (question, by) => {
  const { headings, lines } = tableOfQuestion(question, by, words(), write);
  const titles = [question.label, ...headings].map(
    (text) => `<th dir="auto">${escapeHtml(text)}</th>`,
  );
  const rowOf = ({ label, cells, isBase }) =>
    `<tr class="${isBase ? 'base' : ''}"><td dir="auto" colspan="${titles.length - cells.length}">${escapeHtml(label)}</td>${cells.map(cellOf).join('')}</tr>`;
  return `<table><thead><tr>${titles.join('')}</tr></thead>${lines.map(rowOf).join('')}</table>`;
};

/** A summary as HTML for a printer, under some lines of `notes`. */
export const printedSummary = ({ name, questions, by }, notes) =>
  [
    `${STYLE}<div class="summary"><h1 dir="auto">${escapeHtml(name)}</h1>`,
    ...notes.map((note) => `<p>${escapeHtml(note)}</p>`),
    ...questions.map((question) => tableOf(question, by)),
    '</div>',
  ].join('');
