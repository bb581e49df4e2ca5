import { colors, tones } from '../../themes';

const escaped = (text) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const STYLE = `<style>
  @page { size: A4 landscape; margin: 14mm }
  .report { font: 10pt/1.35 system-ui, sans-serif; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  .report h1, .report h2 { margin: 0; color: ${colors.ink}; break-after: avoid }
  .report h2 { margin: 16pt 0 6pt; font-size: 13pt }
  .report p { margin: 4pt 0 }
  .report .subtitle { font-size: 12pt; color: ${colors.muted} }
  .report .note { font-size: 8.5pt; color: ${colors.muted} }
  .report table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt }
  .report tr { break-inside: avoid }
  .report td, .report th { padding: 3pt 4pt; border: 0.5pt solid ${colors.muted}; text-align: left; vertical-align: top; white-space: pre-line; overflow-wrap: break-word }
  .report thead th { color: ${colors.page}; background: ${colors.ink} }
  .report .band { break-after: avoid; color: ${colors.ink}; background: ${colors.card} }
  .report .part { color: ${colors.muted} }
  .report .part td:first-child { padding-left: 14pt }
  .report .number { text-align: right }
  ${Object.entries(tones)
    .map(
      ([name, { color, tint }]) =>
        `.report .${name} { color: ${color}; background: ${tint}; font-weight: 600 }`,
    )
    .join('\n')}
</style>`;

const tableOf = ({ columns, rows }) => {
  const whole = columns.reduce((sum, { width }) => sum + width, 0);
  const classOf = (index, tone = '') => `class="${columns[index].isNumber ? 'number' : tone}"`;
  const titleOf = ({ title, width }, index) =>
    `<th ${classOf(index)} style="width: ${(width * 100) / whole}%">${escaped(title)}</th>`;
  const cellOf = (cell, index) => {
    const { label, text, tone } = typeof cell === 'string' ? { text: cell } : cell;
    return `<td ${classOf(index, tone)}>${label ? `<b>${escaped(label)}</b>\n` : ''}${escaped(text)}</td>`;
  };
  const rowOf = ({ heading, cells, isPart }) =>
    heading
      ? `<tr class="band"><th colspan="${columns.length}">${escaped(heading)}</th></tr>`
      : `<tr class="${isPart ? 'part' : ''}">${cells.map(cellOf).join('')}</tr>`;
  return `<table><thead><tr>${columns.map(titleOf).join('')}</tr></thead>${rows.map(rowOf).join('')}</table>`;
};

const textOf = ({ style, text }) => {
  const tag = { title: 'h1', heading: 'h2' }[style] ?? 'p';
  return `<${tag} class="${style}">${escaped(text)}</${tag}>`;
};

/** The blocks of domain/reports/document.js as HTML for a printer. */
export const printedReport = (blocks) =>
  `${STYLE}<div class="report">${blocks.map((block) => (block.columns ? tableOf(block) : textOf(block))).join('')}</div>`;
