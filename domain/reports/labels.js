import { NOT_STATED, rangesOf } from '../indicators/breakdowns.js';
import { frequencyOf, periodOf } from '../indicators/periods.js';
import { entryOf } from '../memoize.js';
import { compareNames } from '../typed/compareNames.js';
import terms from './terms.js';

export const REPORT_LANGUAGES = Object.keys(terms);

export const TONE_OF = { on_track: 'good', at_risk: 'warning', off_track: 'error' };

export const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** A text with its `%{placeholders}` filled in. */
export const fillIn = (text, params) => text.replace(/%\{(\w+)\}/g, (_, name) => params[name]);

/** Two decimals, or as many as a small value needs so that 0.004 does not read as 0. */
export const decimalsFor = (value) => {
  const zerosAfterPoint = value === 0 ? 0 : -Math.floor(Math.log10(Math.abs(value))) - 1;
  return Math.min(Math.max(zerosAfterPoint + 3, 2), 20);
};

/** A share achieved as a whole number. 99.6% has not reached its target, so it is not 100%. */
export const wholePercentOf = (percent) =>
  percent < 100 ? Math.min(Math.round(percent), 99) : Math.round(percent);

const makeLabels = (language) => {
  const words = terms[language];
  const formats = new Map();
  const format = (Format, options, given) =>
    entryOf(formats, JSON.stringify(options), () => new Format(LOCALES[language], options)).format(
      given,
    );
  const number = (given, decimals = decimalsFor(given)) =>
    format(Intl.NumberFormat, { maximumFractionDigits: decimals }, given);
  const percent = (given, decimals) => fillIn(words.percent, { value: number(given, decimals) });
  const date = (day, parts = { day: 'numeric' }) => {
    const options = { ...parts, month: 'short', year: 'numeric', timeZone: 'UTC' };
    return format(Intl.DateTimeFormat, options, new Date(`${day}T00:00:00Z`));
  };

  const period = ({ frequency, yearStartMonth = 1 }, day) => {
    if (frequency === 'monthly') return date(day, {});
    const first = Number(periodOf({ frequency: 'annual', yearStartMonth }, day).slice(0, 4));
    const year = yearStartMonth === 1 ? `${first}` : `${first}/${`${first + 1}`.slice(-2)}`;
    const monthsIn = (day.slice(5, 7) - yearStartMonth + 12) % 12;
    if (frequency === 'annual') return year;
    return fillIn(words.quarter, { number: Math.floor(monthsIn / 3) + 1, year });
  };

  const band = ({ from, below }, field) => {
    const text = (name, ends) =>
      fillIn(
        words.groups[name],
        Object.fromEntries(Object.entries(ends).map(([end, at]) => [end, number(at, 10)])),
      );
    if (from === undefined) return text('under', { below });
    if (below === undefined) return text('over', { from });
    if (!field?.integer || ![from, below].every(Number.isInteger))
      return text('between', { from, below });
    return below - from === 1 ? number(from) : text('whole', { from, to: below - 1 });
  };

  /** A breakdown's known groups, in their order, as `[group, label]`. */
  const knownGroups = ({ bands, groups = [] }, field) => {
    if (bands) return rangesOf(bands).map((range) => [range.group, band(range, field)]);
    if (field?.type === 'yesno') return ['yes', 'no'].map((group) => [group, words.groups[group]]);
    if (field) return field.options.map((option) => [option, field.optionLabels[option]]);
    return groups.map((group) => [group, group]);
  };

  return {
    words,
    number,
    date,
    /** The period that holds a day, as people say it: "Mar 2025", "Q1 2025" or "2025/26". */
    period,
    /** A month, quarter or year by its name, any other range by its dates, and none as the project. */
    range: (range, { yearStartMonth }) => {
      if (!range?.from) return words.wholeProject;
      const frequency = frequencyOf(range, yearStartMonth);
      if (frequency) return period({ frequency, yearStartMonth }, range.from);
      return `${date(range.from)} – ${date(range.to)}`;
    },
    /** An indicator's value, target or baseline. */
    value: ({ aggregation }, value) => {
      if (value === null || value === undefined) return '–';
      if (aggregation !== 'percent') return number(value);
      return percent(value, value >= 1 && value <= 99 ? 1 : undefined);
    },
    /** Its unit, unless that is the sign which its values have already. */
    unit: ({ unit, aggregation }) => (unit === '%' && aggregation === 'percent' ? '' : unit),
    achieved: ({ percent: share, beyond }) =>
      typeof share === 'number' ? `${percent(wholePercentOf(share))}${beyond ? '+' : ''}` : '',
    /**
     * An indicator's breakdowns as `{ key, title, groups: [{ group, label }] }`, with the groups that
     * any of these figures has. `form` is the report's excerpt of its form.
     */
    breakdowns: ({ breakdowns }, form, figures) =>
      breakdowns.map((breakdown) => {
        const { key } = breakdown;
        const field = form?.fields.find((one) => one.key === key);
        const labels = new Map(knownGroups(breakdown, field));
        const inFigures = figures.flatMap((figure) => Object.keys(figure?.groups?.[key] ?? {}));
        const found = new Set([...(breakdown.groups ?? []), ...inFigures]);
        const hasUnstated = found.delete(NOT_STATED);
        const groups = [...new Set([...labels.keys(), ...[...found].sort(compareNames)])]
          .filter((group) => found.has(group))
          .map((group) => ({ group, label: labels.get(group) ?? group }));
        if (hasUnstated) groups.push({ group: NOT_STATED, label: words.groups.notStated });
        return { key, title: field?.label ?? key, groups };
      }),
  };
};

const made = new Map();

/** How results are written in a language. The server's files and the app's screens share this. */
export const labelsIn = (language) => entryOf(made, language, () => makeLabels(language));
