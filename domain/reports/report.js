import { isRatio } from '../indicators/definition.js';
import { lateValueOf, submissionsOf } from '../indicators/figures.js';
import { within } from '../indicators/periods.js';
import { commentsIn, reportOn } from '../indicators/report.js';
import { fillIn, labelsIn, TONE_OF } from './labels.js';
import { inLogframeOrder, titleOf } from './order.js';
import wording from './wording.js';

/** How many are behind a percentage or an average: "17 of 25", or "n = 25". */
const sizeOf = (indicator, figure, labels, words) => {
  const { total = 0, count } = figure ?? {};
  if (!isRatio(indicator) || !count) return '';
  const [top, bottom] = [total, count].map((number) => labels.number(Number(number)));
  return indicator.aggregation === 'percent'
    ? fillIn(words.outOf, { top, bottom })
    : `n = ${bottom}`;
};

const originOf = (indicator, figure, labels, words) => {
  if (figure.noRecords) return words.noRecords;
  const size = sizeOf(indicator, figure, labels, words);
  if (indicator.source === 'manual') return size || words.byHand;
  const count = submissionsOf(indicator, figure);
  const records = fillIn(words.records[count === 1 ? 'one' : 'other'], {
    number: labels.number(count),
  });
  return indicator.repeat && size
    ? fillIn(words.inRecords, { count: size, records })
    : size || records;
};

/** What an actual rests on, such as "17 of 25 · Mar 2025". */
const basisOf = (indicator, { figure, span, isSoFar }, labels, words) => {
  if (!figure) return '';
  const period = span.from && labels.range(span, indicator);
  const when = isSoFar ? fillIn(words.soFar, { period }) : period;
  return [originOf(indicator, figure, labels, words), when].filter(Boolean).join(' · ');
};

/**
 * Works out what the document and the workbook both say of a project, for a `range` of dates or all
 * of it. `entries` is the log frame in order; each has a `title`, and `rows` for its indicators.
 */
export const prepareReport = ({ project, nodes, indicators, forms, today, range, language }) => {
  const [labels, words] = [labelsIn(language), wording[language]];
  const rowOf = (indicator) => {
    const form = forms[indicator.formId];
    const standing = reportOn(indicator, { project, today, range });
    const asComment = ({ text, ...span }) => ({ label: labels.range(span, project), text });
    return {
      indicator,
      form,
      standing,
      title: titleOf(indicator),
      status: labels.words.standing[standing.status ?? standing.reason],
      tone: TONE_OF[standing.status],
      basis: basisOf(indicator, standing, labels, words),
      basisOfPart: (part) => sizeOf(indicator, part, labels, words),
      verification:
        indicator.meansOfVerification || (form ? fillIn(words.fromForm, { form: form.name }) : ''),
      comments: commentsIn(indicator, range).map(asComment),
      late: within(indicator.values, { to: range?.to })
        .filter((figure) => lateValueOf(figure) !== undefined)
        .map((figure) => ({
          period: labels.period(indicator, figure.periodStart),
          values: [figure.value, lateValueOf(figure)],
        })),
    };
  };
  const entries = inLogframeOrder(nodes, indicators).map((node) => {
    const title = `${words.levels[node.level]} ${node.number}`.trim();
    const heading = fillIn(words.labelled, { label: title, text: node.narrative });
    return { ...node, title, heading, rows: node.indicators.map(rowOf) };
  });
  const dates = [
    fillIn(words.runs, {
      start: labels.date(project.startDate),
      end: labels.date(project.endDate),
    }),
    fillIn(words.made, { date: labels.date(today) }),
    project.closedThrough && fillIn(words.closed, { date: labels.date(project.closedThrough) }),
  ];
  return {
    ...{ project, today, range, language, labels, words, entries },
    rows: entries.flatMap(({ rows }) => rows),
    period: labels.range(range, project),
    dates: dates.filter(Boolean).join(' '),
  };
};
