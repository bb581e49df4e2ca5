import { hasAppearance } from '../../../domain/answers/pages';
import TextField from '../TextField';

/** More than a line on a phone. */
const LONG_FROM = 40;
/** A field that allows so many characters is meant for more than a name. */
const LONG_MAX = 300;

/** Enter finishes a short answer, and starts a new line in a long one. */
const TextAnswer = ({ field, name, hint, value, error, onChange, onLeave }) => {
  const text = String(value ?? '');
  const hasLines = hasAppearance(field, /^multiline$/);
  const isLong =
    hasLines || field.max >= LONG_MAX || text.length > LONG_FROM || text.includes('\n');
  return (
    <TextField
      label={name}
      hideLabel
      grows
      accessibilityHint={hint}
      // Autocorrect turns the names of people and villages into dictionary words.
      autoCorrect={false}
      autoComplete='off'
      inputMode={hasAppearance(field, /^numbers$/) ? 'tel' : undefined}
      enterKeyHint={isLong ? 'enter' : 'done'}
      blurOnSubmit={!isLong}
      onSubmitEditing={isLong ? undefined : onLeave}
      {...(hasLines && { multiline: true })}
      value={text}
      error={error}
      onChangeText={onChange}
      onBlur={onLeave}
    />
  );
};

export default TextAnswer;
