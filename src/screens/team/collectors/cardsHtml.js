import { escapeHtml } from '../../../components/escapeHtml';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import { qrPath } from './qrPath';

// Ten cards fit on both A4 and Letter paper. They are in black, for any office printer.
const STYLE = `<style>
  @page { margin: 10mm }
  .cards { font: 9pt/1.3 system-ui, sans-serif; color: black; width: 188mm }
  .card { float: left; box-sizing: border-box; width: 94mm; height: 51mm; padding: 2mm 3mm 2mm 1mm;
    display: flex; align-items: center; border: 0.2mm dashed gray; break-inside: avoid; overflow: hidden }
  .card svg { flex: none; width: 40mm; height: 40mm }
  .card div { min-width: 0; overflow-wrap: anywhere }
  .card p { margin: 0.8mm 0; text-align: left; overflow: hidden }
  .card .name { font-size: 12pt; font-weight: bold; max-height: 2.6em }
  .card .project { white-space: nowrap; text-overflow: ellipsis }
  .card .code { font: bold 17pt ui-monospace, monospace }
  .card .small { font-size: 7.5pt }
</style>`;

const line = (kind, text) => `<p class="${kind}" dir="auto">${escapeHtml(text)}</p>`;

/** The server's address in a card's link, as people would type it. */
export const addressOf = (link) => link.replace(/^https:\/\/|\/app\/.*$/g, '');

const cardHtml = ({ name, code, link, expiresAt }, projectName) => {
  const { size, path } = qrPath(link);
  return `<div class="card">
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>
    <div>
      ${line('name', name)}
      ${line('project', projectName)}
      ${line('small', t('collectors.scan', { address: addressOf(link) }))}
      ${line('code', code)}
      ${line('small', t('collectors.until', { date: formatDay(expiresAt) }))}
    </div>
  </div>`;
};

/** Sign-in cards, laid out to be printed and cut apart. */
export const cardsHtml = (cards, projectName) =>
  `${STYLE}<div class="cards">${cards.map((card) => cardHtml(card, projectName)).join('')}</div>`;
