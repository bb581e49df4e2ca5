import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { isGridHeading } from '../../../domain/answers/pages';
import { isBlank } from '../../../domain/answers/values';
import useLastingActions from '../../hooks/useLastingActions';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import { AnswerValue } from '../answers/Answer';
import Card from '../Card';
import { confirm } from '../confirm';
import ChoiceAnswer from './ChoiceAnswer';
import DateAnswer from './DateAnswer';
import { DateTimeAnswer, MonthAnswer, TimeAnswer, YearAnswer } from './timeAnswers';
import GpsAnswer, { clearPointQuestion } from './GpsAnswer';
import NumberAnswer from './NumberAnswer';
import PhotoAnswer, { removePhotosQuestion } from './PhotoAnswer';
import ProblemLine from './ProblemLine';
import QuestionFrame from './QuestionFrame';
import QuestionHeading, { Aids, Wording } from './QuestionHeading';
import SignatureAnswer, { clearSignatureQuestion } from './SignatureAnswer';
import TextAnswer from './TextAnswer';
import YesNoAnswer from './YesNoAnswer';

const INPUTS = {
  text: TextAnswer,
  number: NumberAnswer,
  select: ChoiceAnswer,
  multiselect: ChoiceAnswer,
  date: DateAnswer,
  month: MonthAnswer,
  year: YearAnswer,
  time: TimeAnswer,
  datetime: DateTimeAnswer,
  yesno: YesNoAnswer,
  gps: GpsAnswer,
  photo: PhotoAnswer,
  signature: SignatureAnswer,
};

/** These answers cannot be given again from memory, so clearing them asks first. */
const BEFORE_CLEARING = {
  gps: clearPointQuestion,
  photo: removePhotosQuestion,
  signature: clearSignatureQuestion,
};

const inputKindOf = ({ type, precision, drawn }) => {
  if (type === 'photo' && drawn) return 'signature';
  return (type === 'date' && precision) || type;
};

const Note = ({ wording, error }) => (
  <Card style={[styles.note, wording.isRequired && styles.stop]}>
    <Wording wording={{ ...wording, isRequired: false }} variant='strong' />
    <Aids wording={wording} />
    <ProblemLine text={error} />
  </Card>
);

const ReadOnly = ({ wording, shown, error }) => (
  <>
    <QuestionHeading wording={wording} />
    <Card aria-live='polite' style={styles.fixed}>
      <AnswerValue {...shown} />
    </Card>
    <ProblemLine text={error} />
  </>
);

const Editable = ({ field, path, wording, value, actions, ...input }) => {
  const kind = inputKindOf(field);
  const Input = INPUTS[kind];
  // Clear can wait until the answer has been shown.
  const canClear = useDeferredValue(!isBlank(value)) && !isBlank(value);
  const { clear } = useLastingActions({
    clear: async () => {
      const question = BEFORE_CLEARING[kind]?.(value);
      if (!question || (await confirm(question))) actions.answer(path, null);
    },
  });
  return (
    <>
      <QuestionHeading wording={wording} isCompact={input.isCompact} onClear={canClear && clear} />
      <Input
        {...{ field, value, ...input }}
        name={wording.isRequired ? `${wording.name} (${t('fill.required')})` : wording.name}
        title={wording.name}
        hint={wording.plainHint}
        language={wording.language}
        onChange={(next) => actions.answer(path, next)}
        onLeave={() => actions.leave(path)}
        onGo={actions.go}
        takePhoto={(index) => actions.takePhoto(path, index)}
      />
    </>
  );
};

const CONTENTS = { note: Note, heading: QuestionHeading, readOnly: ReadOnly, editable: Editable };

const contentKindOf = ({ field, shown }) => {
  if (field.type === 'note') return 'note';
  if (isGridHeading(field)) return 'heading';
  return shown ? 'readOnly' : 'editable';
};

/**
 * A field's `wording`, input and problem. A read-only one gets what is `shown` in place of a `value`.
 * It draws again only when its own props change, so `actions` must be the same object every time.
 */
const Question = (props) => {
  const { field, wording, error, isCompact } = props;
  const kind = contentKindOf(props);
  const Content = CONTENTS[kind];
  const saysNothing = !(wording.label || wording.hint || wording.picture || error);
  if (saysNothing && (kind === 'note' || kind === 'heading')) return null;
  return (
    <QuestionFrame
      field={field}
      name={wording.name}
      isWrong={Boolean(error)}
      style={[styles.roomForRings, !isCompact && kind !== 'heading' && styles.apart]}
    >
      <Content {...props} />
    </QuestionFrame>
  );
};

const styles = StyleSheet.create({
  roomForRings: { paddingBottom: space.xs },
  apart: { marginBottom: space.sm },
  note: { marginTop: space.sm },
  stop: { backgroundColor: colors.warningTint },
  fixed: { paddingHorizontal: space.md, backgroundColor: colors.quietTint },
});

export default memo(Question);
