import { hasMedia } from './choiceLists.js';
import { readFlag, readParameters } from './rowTypes.js';

// The other appearances only change how a question is drawn.
const MEANINGFUL_APPEARANCE =
  /^(signature|draw|annotate|placement-map|month-year|year|masked|bearing|ex:.*)$/;
// Photos are always compressed, and a range's ends are carried as its bounds.
const HARMLESS_PARAMETER = /^(max-pixels=.*|rows=.*|start=.*|end=.*|step=1|.*=false)$/;

/** Reports the cells of an imported question that have no counterpart in a form. */
export const reportUnusedSettings = (row, list, report) => {
  const { cells } = row;
  const settings = [
    ...(cells.appearance ?? '').split(/\s+/).filter((word) => MEANINGFUL_APPEARANCE.test(word)),
    ...Object.entries(readParameters(cells.parameters))
      .map((pair) => pair.join('='))
      .filter((pair) => !HARMLESS_PARAMETER.test(pair)),
    ...(cells.accuracythreshold ? [`accuracyThreshold=${cells.accuracythreshold}`] : []),
  ];
  if (settings.length > 0) report.changed(row, 'settingDropped', { source: settings.join(', ') });

  const start = cells.default ?? cells.calculation;
  if (start) report.changed(row, 'defaultDropped', { source: start });
  if (list && cells.choice_filter)
    report.changed(row, 'choiceFilter', { source: cells.choice_filter });
  if (readFlag(cells.read_only) === undefined) {
    report.changed(row, 'readOnlyDropped', { source: cells.read_only });
  }
  if (hasMedia(row)) report.changed(row, 'mediaDropped');
  if (list?.hasMedia) report.changed(row, 'choiceMediaDropped');
  if (cells.guidance_hint) report.changed(row, 'guidanceDropped');
};
