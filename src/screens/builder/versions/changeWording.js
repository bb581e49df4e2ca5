import { diffVersions } from '../../../../domain/forms/diffVersions';
import { nameOf } from '../../../../domain/forms/texts';
import { t } from '../../../i18n';
import { settingText } from './settingText';
import '../../../i18n/deskTexts';

const OPTIONS_NAMED = 8;
const CHANGES_SUMMARIZED = 6;

const words = (name, params) => t(`builder.changes.${name}`, params);

const choiceLines = ({ added, removed, reworded }) =>
  Object.entries({
    addedOptions: added,
    removedOptions: removed,
    rewordedOptions: reworded.map(([before, after]) => words('reworded', { before, after })),
  })
    .filter(([, labels]) => labels.length > 0)
    .map(([name, labels]) =>
      words(name, {
        total: labels.length,
        names:
          labels.slice(0, OPTIONS_NAMED).join(', ') + (labels.length > OPTIONS_NAMED ? '…' : ''),
      }),
    );

export const titleOfChange = ({ before, after = before }) => after.name ?? nameOf(after);

/** The lines that tell a change between two `forms`, each setting with its old and new value. */
export const detailsOfChange = ({ change, kind, before, after, parts = [], choices }, forms) => {
  const aboutChoices = choices ? choiceLines(choices) : [];
  const linesFor = (part) => {
    if (part === 'label')
      return words('was', { label: before.label ?? before.title ?? before.name });
    if (part === 'options' && aboutChoices.length > 0) return [];
    const [old, current] = [before, after].map((entry, at) => settingText(part, entry, forms[at]));
    if (old === current) return [];
    return [
      old && words('before', { text: old }),
      current && words('after', { text: current }),
    ].filter(Boolean);
  };
  return [
    words(`${change}.${kind}`, { parts: parts.map((part) => words(`parts.${part}`)).join(', ') }),
    ...parts.flatMap(linesFor),
    ...aboutChoices,
  ];
};

/** The first few changes between two forms, a line for each. */
export const summarizeChanges = (...forms) => {
  const changes = diffVersions(...forms);
  const lines = changes
    .slice(0, CHANGES_SUMMARIZED)
    .map((change) => `${titleOfChange(change)} – ${detailsOfChange(change, forms)[0]}`);
  return changes.length > lines.length
    ? [...lines, t('builder.andMore', { count: changes.length - lines.length })]
    : lines;
};
