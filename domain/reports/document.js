/**
 * The progress report as a list of blocks, from which both the Word file and the printed page are
 * drawn. A block is `{ style, text }`, with a style of title, subtitle, heading, text or note; or it
 * is a table, `{ columns, rows }`.
 *
 * A column is `{ title, width, isNumber }`, with a relative width. A row is `{ heading }` across the
 * table, or `{ cells, isPart }`. A cell is a text, whose lines are paragraphs, or `{ text, tone }`,
 * or `{ label, text }` with a first line in bold.
 */
import { partOf } from '../indicators/figures.js';
import { widen } from '../indicators/periods.js';
import { meanPercent, shareElapsed } from '../indicators/progress.js';
import { cellOf } from '../indicators/report.js';
import { isOverdue } from '../tasks/status.js';
import { fillIn } from './labels.js';

const block = (style) => (text) => ({ style, text });
const [heading, paragraph, note] = ['heading', 'text', 'note'].map(block);
const column = (title, width) => ({ title, width });
const numberColumn = (title, width = 8) => ({ title, width, isNumber: true });

const summaryOf = ({ project, today, range, rows, labels, words }, tasks) => {
  const date = range && range.to < today ? range.to : today;
  const elapsed = shareElapsed(project.startDate, project.endDate, date) * 100;
  const standings = rows.map(({ standing }) => standing);
  const sentences = [
    fillIn(words.elapsed, {
      date: labels.date(date),
      percent: labels.achieved({ percent: elapsed }),
    }),
    standings.some(({ percent }) => percent !== null) &&
      fillIn(words.progress, { percent: labels.achieved({ percent: meanPercent(standings) }) }),
    tasks?.length > 0 &&
      fillIn(words.tasksDone, {
        done: tasks.filter(({ status }) => status === 'done').length,
        total: tasks.length,
        overdue: tasks.filter((task) => isOverdue(task, today)).length,
      }),
  ];
  const byStatus = Object.values(labels.words.standing)
    .map((status) => rows.filter((row) => row.status === status))
    .filter((those) => those.length > 0)
    .map((those) => ({
      cells: [
        { text: those[0].status, tone: those[0].tone },
        labels.number(those.length),
        those.map(({ title }) => title).join('\n'),
      ],
    }));
  const columns = [
    column(words.status, 16),
    numberColumn(words.number),
    column(words.indicators, 76),
  ];
  return [
    heading(words.summary),
    paragraph(sentences.filter(Boolean).join(' ')),
    rows.length > 0 ? { columns, rows: byStatus } : paragraph(words.noIndicators),
  ];
};

const baselineOf = (indicator, labels) =>
  indicator.baseline === null
    ? labels.words.notMeasured
    : labels.value(indicator, indicator.baseline);

const matrixOf = ({ entries, labels, words }) => {
  const aimOf = ({ indicator, title: name }) =>
    fillIn(words.aim, {
      name,
      baseline: baselineOf(indicator, labels).toLowerCase(),
      target: labels.value(indicator, indicator.target),
    });
  const rowOf = ({ title, narrative, assumptions, rows }) => ({
    cells: [
      { label: title, text: narrative },
      rows.map(aimOf).join('\n'),
      [...new Set(rows.map(({ verification }) => verification).filter(Boolean))].join('\n'),
      assumptions,
    ],
  });
  const columns = [
    column(words.narrative, 24),
    column(words.indicators, 34),
    column(words.verification, 22),
    column(words.assumptions, 20),
  ];
  return entries.length > 0 ? [heading(words.logframe), { columns, rows: entries.map(rowOf) }] : [];
};

const resultRowsOf = ({ range, labels, words }, row) => {
  const { indicator, standing, form } = row;
  const value = (number) => labels.value(indicator, number);
  const cell = range && cellOf(indicator, widen(indicator, range));
  const isWidened = cell && (cell.span.from < range.from || cell.span.to > range.to);
  const ownPeriod = isWidened ? `\n(${labels.range(cell.span, indicator)})` : '';
  const unit = labels.unit(indicator);
  const total = [
    unit ? `${row.title} (${unit})` : row.title,
    baselineOf(indicator, labels),
    ...(cell ? [value(cell.target), value(cell.figure?.value) + ownPeriod] : []),
    ...[standing.actual, indicator.target].map(value),
    labels.achieved(standing),
    { text: row.status, tone: row.tone },
    row.basis,
  ];
  const parts = labels
    .breakdowns(indicator, form, [standing.figure, cell?.figure])
    .flatMap(({ key, title, groups }) =>
      groups.map(({ group, label }) => {
        const partIn = (figure) => value(partOf(indicator, figure, key, group)?.value);
        const name = fillIn(words.labelled, { label: title, text: label });
        const inPeriod = cell ? ['', partIn(cell.figure)] : [];
        const basis = row.basisOfPart(partOf(indicator, standing.figure, key, group));
        return {
          isPart: true,
          cells: [name, '', ...inPeriod, partIn(standing.figure), '', '', '', basis],
        };
      }),
    );
  return [{ cells: total }, ...parts];
};

const resultsOf = (report) => {
  const { entries, range, words } = report;
  const numbers = [
    'baseline',
    ...(range ? ['periodTarget', 'periodActual'] : []),
    'toDate',
    'endTarget',
    'achieved',
  ];
  const columns = [
    column(words.indicator, 28),
    ...numbers.map((name) => numberColumn(words[name])),
    column(words.status, 10),
    column(words.basis, 17),
  ];
  const rows = entries
    .filter((entry) => entry.rows.length > 0)
    .flatMap((entry) => [
      { heading: entry.heading },
      ...entry.rows.flatMap((row) => resultRowsOf(report, row)),
    ]);
  return rows.length > 0 ? [heading(words.results), { columns, rows }, note(words.method)] : [];
};

const lateAdjustmentsOf = ({ rows, labels, words }) => {
  const late = rows.flatMap(({ indicator, title, late: periods }) =>
    periods.map(({ period, values }) => ({
      cells: [title, period, ...values.map((value) => labels.value(indicator, value))],
    })),
  );
  const columns = [
    column(words.indicator, 55),
    column(words.period, 15),
    ...[words.reported, words.nowGives].map((title) => numberColumn(title, 15)),
  ];
  return late.length > 0
    ? [heading(words.late), { columns, rows: late }, note(words.lateNote)]
    : [];
};

const commentsOf = ({ rows, words }) => {
  const comments = rows.flatMap((row) =>
    row.comments.map(({ label, text }) => ({ cells: [row.title, label, text] })),
  );
  const columns = [
    column(words.indicator, 28),
    column(words.period, 12),
    column(words.comment, 60),
  ];
  return [
    heading(words.comments),
    comments.length > 0 ? { columns, rows: comments } : paragraph(words.noComments),
  ];
};

const tasksOf = ({ entries, today, labels, words }, tasks) => {
  const titles = new Map(entries.map(({ id, title }) => [id, title]));
  const statusOf = (task) => {
    const status = words.taskStatus[task.status];
    if (isOverdue(task, today)) return { text: fillIn(words.overdue, { status }), tone: 'error' };
    return { text: status, tone: task.status === 'done' ? 'good' : undefined };
  };
  const rows = tasks.map((task) => ({
    cells: [
      task.title,
      titles.get(task.nodeId) ?? '',
      task.assigneeName ?? '',
      labels.date(task.dueDate),
      statusOf(task),
    ],
  }));
  const columns = [
    column(words.task, 40),
    column(words.entry, 13),
    column(words.assignee, 19),
    column(words.due, 12),
    column(words.status, 16),
  ];
  return [heading(words.tasks), rows.length > 0 ? { columns, rows } : paragraph(words.noTasks)];
};

/** The blocks for a report from `prepareReport`. With no list of `tasks`, it says nothing of them. */
export const documentOf = (report, { orgName, tasks }) => {
  const { project, range, period, dates, words } = report;
  const due = tasks
    ?.filter(({ dueDate }) => !range || (dueDate >= range.from && dueDate <= range.to))
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  return [
    { style: 'title', text: project.name },
    { style: 'subtitle', text: [words.report, period, orgName].filter(Boolean).join(' · ') },
    note(dates),
    ...summaryOf(report, due),
    ...matrixOf(report),
    ...resultsOf(report),
    ...lateAdjustmentsOf(report),
    ...commentsOf(report),
    ...(due ? tasksOf(report, due) : []),
  ];
};
