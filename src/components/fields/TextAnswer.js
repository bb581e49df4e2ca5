import TextField from '../TextField';

// Autocorrect turns the names of people and villages into dictionary words.
const TextAnswer = ({ field, name, value, error, onChange, onLeave }) => (
  <TextField
    label={name}
    hideLabel
    grows
    accessibilityHint={field.hint}
    autoCorrect={false}
    autoComplete='off'
    enterKeyHint='done'
    blurOnSubmit
    value={value ?? ''}
    error={error}
    onChangeText={onChange}
    onSubmitEditing={onLeave}
    onBlur={onLeave}
  />
);

export default TextAnswer;
