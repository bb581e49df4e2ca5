import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listAnswers, withAnswerAt } from '../../../domain/answers/paths';
import { outlineOf, repeatsAround } from '../../../domain/forms/outline';
import { languageTitle } from '../../components/answers/wording';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import { createInterview } from './form/createInterview';
import Filler from './form/Filler';
import LanguageButton from './form/LanguageButton';
import useWatched from './form/useWatched';

/** The answers of the last trial, less those whose question has become one of another type. */
const answersFor = (form, earlier) => {
  const draft = earlier.filling.draft();
  return listAnswers(earlier.form, draft)
    .filter(({ field }) => outlineOf(form).nodeOf(field.key)?.field?.type !== field.type)
    .reduce((kept, { path }) => withAnswerAt(kept, path, undefined), draft);
};

/** Until something is answered each trial starts afresh, so that a default shows as it is edited. */
const useTrial = (form, initialAnswers) => {
  const [hadAnswers] = useState(() => Object.keys(initialAnswers ?? {}).length > 0);
  const [last, setLast] = useState(() =>
    createInterview(form, { answers: hadAnswers ? initialAnswers : undefined }),
  );
  if (last.form === form) return last;

  const answers = hadAnswers || last.lastAnswered() ? answersFor(form, last) : undefined;
  const next = createInterview(form, { answers, language: last.filling.language() }, last);
  setLast(next);
  return next;
};

/** A section is looked at through its first question, and a repeat through its list. */
const nodeInView = (node) =>
  node && !node.field && !node.isRepeat ? nodeInView(node.children[0]) : node;

/** The path of `key` in the open row or the first. `onNoRow(path)` may supply one to an empty repeat. */
const pathTo = ({ form, filling, position }, key, onNoRow = () => {}) => {
  const node = nodeInView(outlineOf(form).nodeOf(key));
  if (!node) return undefined;
  const open = position.value.rowPath;
  const rowPath = repeatsAround(node).reduce((outer, repeat) => {
    if (!outer) return undefined;
    const path = [...outer, repeat.key];
    const index = open[outer.length] === repeat.key ? open[path.length] : 0;
    return filling.rowsAt(path)[index]?.path ?? onNoRow(path);
  }, []);
  return rowPath && [...rowPath, node.key];
};

const hiddenAt = (interview, key) => {
  const path = pathTo(interview, key);
  const exists = Boolean(nodeInView(outlineOf(interview.form).nodeOf(key)));
  return exists && !(path && interview.filling.isShown(path)) ? { path } : undefined;
};

const languageOf = ({ filling }) => filling.language();

/** A Filler that keeps `focusKey` in view, and says so when its answers hide that question. */
const TrialFiller = ({
  form,
  focusKey,
  language,
  initialAnswers,
  onTrial,
  renderHidden,
  ...filler
}) => {
  const interview = useTrial(form, initialAnswers);
  const { filling } = interview;
  const hidden = useWatched(hiddenAt, interview, focusKey);
  const shownLanguage = useWatched(languageOf, interview);

  const follow = useEffectEvent(() => {
    const path = pathTo(interview, focusKey, filling.addRow);
    if (path && interview.places.hasPage(path)) interview.go(path, { focuses: false });
  });
  const section = outlineOf(form).nodeOf(focusKey)?.parent;
  useEffect(() => follow(), [focusKey, section?.key, section?.isRepeat]);

  const applyLanguage = useEffectEvent(() => interview.setLanguage(language));
  useEffect(() => applyLanguage(), [language]);

  const announce = useEffectEvent(() => {
    pathTo(interview, focusKey, filling.addRow);
    onTrial?.({ filling, pathOf: (key) => pathTo(interview, key) });
  });
  useLayoutEffect(() => announce(), [interview]);

  return (
    <>
      {form.languages?.length > 1 && (
        <Inline style={styles.language}>
          <Text variant='small'>{languageTitle(shownLanguage, form.languages)}</Text>
          <LanguageButton interview={interview} />
        </Inline>
      )}
      {hidden && (
        <Notice
          icon='visibility-off'
          text={t(hidden.path ? 'fill.previewHides' : 'fill.previewNoRow')}
          style={styles.notice}
        >
          {renderHidden?.({ filling, path: hidden.path })}
        </Notice>
      )}
      <Filler interview={interview} isNarrow {...filler} />
    </>
  );
};

const styles = StyleSheet.create({
  language: { justifyContent: 'flex-end', borderBottomWidth: 1, borderBottomColor: colors.divider },
  notice: { margin: space.sm },
});

export default TrialFiller;
