import { memo, useMemo } from 'react';
import { parsePath, pathText } from '../../../../domain/answers/paths';
import { hasOptions } from '../../../../domain/forms/fieldTypes';
import { outlineOf } from '../../../../domain/forms/outline';
import { textIn } from '../../../../domain/forms/texts';
import { MAX_PHOTOS } from '../../../../domain/limits';
import { describeAnswer, labelAt } from '../../../components/answers/wording';
import { yesNoChoices } from '../../../components/fields/choices';
import Question from '../../../components/fields/Question';
import useWatched from './useWatched';
import { describePlace, problemTextAt } from './wording';

const wordingOf = (interview, field, path) => {
  const { filling } = interview;
  const language = filling.language();
  const spansOf = (property) =>
    filling.plainTextOf(field, property, path) ? filling.textOf(field, property, path) : undefined;
  return {
    language,
    name: labelAt(interview.source(), path),
    label: spansOf('label'),
    hint: spansOf('hint'),
    plainHint: filling.plainTextOf(field, 'hint', path) || undefined,
    guidance: spansOf('guidance'),
    picture: textIn(field, 'picture', language),
    isRequired: filling.isRequired(path),
  };
};

const photoCounts = ({ form, filling }) =>
  outlineOf(form)
    .fields.filter(({ field }) => field.type === 'photo')
    .flatMap(({ key, repeat }) =>
      repeat ? filling.rowsOf(repeat.key).map((row) => [...row.path, key]) : [[key]],
    )
    .map((path) => ({ place: pathText(path), count: filling.valueAt(path)?.length ?? 0 }));

/** Once the submission can take no more photos, `heldBy` lists the other questions that have some. */
const photoState = (interview, place) => {
  const { saving, notice } = interview.photos;
  const counts = photoCounts(interview);
  const isFull = counts.reduce((total, { count }) => total + count, 0) >= MAX_PHOTOS;
  const others = counts.filter((other) => other.count > 0 && other.place !== place);
  const describe = (other) => ({ ...other, ...describePlace(interview, parsePath(other.place)) });
  return {
    heldBy: isFull ? others.map(describe) : undefined,
    isSaving: saving.value.some((photo) => photo.place === place),
    notice: notice.value?.place === place ? notice.value.code : undefined,
  };
};

const stateOf = (interview, field, path) => {
  const { filling, trail } = interview;
  const problem = filling.problemAt(path);
  const isDue = problem && trail.hasPassed(path);
  return {
    error: isDue ? problemTextAt(interview, path, problem) : trail.refusalAt(path),
    ...(filling.isReadOnly(path)
      ? { shown: describeAnswer(interview.source(), path) }
      : { value: filling.typedAt(path) === '' ? undefined : filling.typedAt(path) }),
    ...(hasOptions(field) && { choices: filling.choicesAt(path) }),
    ...(field.type === 'yesno' && { choices: yesNoChoices() }),
    ...(/date|time/.test(field.type) && { today: interview.today() }),
    ...(field.type === 'photo' && photoState(interview, pathText(path))),
  };
};

/** The question `field` in the row whose path's text is `row`. It follows only what it shows. */
const LiveQuestion = ({ interview, field, row, as: Shown = Question, ...rest }) => {
  const path = useMemo(() => [...parsePath(row), field.key], [row, field.key]);
  const wording = useWatched(wordingOf, interview, field, path);
  const state = useWatched(stateOf, interview, field, path);
  return <Shown {...{ field, path, wording }} {...state} {...rest} />;
};

export default memo(LiveQuestion);
