import { useMemo } from 'react';
import { startFilling } from '../../../../domain/engine';
import { outlineOf, repeatsAround } from '../../../../domain/forms/outline';
import { valueName } from '../../../components/conditions/wording';
import Text from '../../../components/Text';
import useLoadedForm from '../../../hooks/useLoadedForm';
import { t } from '../../../i18n';
import useWatched from '../../fill/form/useWatched';
import { useEditorState } from '../state/editorHooks';

const valueIn = ({ filling, pathOf }, { formula, owner, isCondition }) => {
  const path = owner ? pathOf(owner) : undefined;
  return isCondition ? filling.holds({ formula }, path) : filling.evaluate(formula, path);
};

const Value = ({ trial, asked }) => {
  const value = useWatched(valueIn, trial, asked);
  const shown = typeof value === 'number' ? Number(value.toPrecision(12)) : value;
  return (
    <Text variant='small' color='muted' numberOfLines={3}>
      {t('builder.preview.value', {
        value:
          value === undefined
            ? t('builder.formula.words.blank')
            : valueName(undefined, undefined, shown),
      })}
    </Text>
  );
};

/** The preview is closed, so its last answers are put into the form as it is now. */
const ValueAfterPreview = ({ trial: last, asked }) => {
  const { data: form } = useLoadedForm(useEditorState(({ review }) => review.form));
  const trial = useMemo(() => {
    const pathOf = (key) => [
      ...repeatsAround(outlineOf(form).nodeOf(key) ?? {}).flatMap((repeat) => [repeat.key, 0]),
      key,
    ];
    return form && { filling: startFilling(form, { answers: last.filling.draft() }), pathOf };
  }, [form, last]);
  return trial ? <Value trial={trial} asked={asked} /> : null;
};

/** What a formula of the question `owner` gives for the answers in the preview. */
const LiveValue = ({ formula, owner, isCondition }) => {
  const trial = useEditorState((state) => state.trial);
  const Shown = useEditorState((state) => state.isPreviewing) ? Value : ValueAfterPreview;
  const asked = useMemo(() => ({ formula, owner, isCondition }), [formula, owner, isCondition]);
  return trial ? <Shown trial={trial} asked={asked} /> : null;
};

export default LiveValue;
