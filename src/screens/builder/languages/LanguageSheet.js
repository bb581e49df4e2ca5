import { useState } from 'react';
import FormSheet from '../../../components/FormSheet';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import { currentLanguage, t } from '../../../i18n';

// Named as XLSForm names them, in their own words, since it is their speakers who choose among them.
const USUAL = [
  ...[
    'English (en)',
    'Français (fr)',
    'Español (es)',
    'Português (pt)',
    'العربية (ar)',
    'Kiswahili (sw)',
  ],
  ...[
    'Hausa (ha)',
    'Soomaali (so)',
    'Kreyòl (ht)',
    'አማርኛ (am)',
    'বাংলা (bn)',
    'हिन्दी (hi)',
    'नेपाली (ne)',
  ],
  ...['دری (prs)', 'پښتو (ps)', 'اردو (ur)', 'Русский (ru)', 'Українська (uk)'],
];
const ANOTHER = 'another';

const words = (name, params) => t(`builder.languages.${name}`, params);

const LanguageInput = ({ label, value, error, onChange }) => {
  const [isAnother, setAnother] = useState(value !== '' && !USUAL.includes(value));
  return (
    <>
      <SelectField
        label={label}
        error={!isAnother && error}
        options={[
          ...USUAL.map((name) => ({ value: name, label: name })),
          { value: ANOTHER, label: words('another') },
        ]}
        value={isAnother ? ANOTHER : value}
        onChange={(name) => {
          setAnother(name === ANOTHER);
          onChange(name === ANOTHER ? '' : name);
        }}
      />
      {isAnother && (
        <TextField
          label={words('name')}
          hint={words('nameHint')}
          {...{ value, error }}
          onChangeText={onChange}
        />
      )}
    </>
  );
};

/**
 * Asks for a language that is not `taken`. With none taken, it also asks which the form is written
 * in. `onSubmit` gets the names in order.
 */
const LanguageSheet = ({ title, action, taken, initial = '', onSubmit, onClose }) => {
  const asksFirst = taken.length === 0;
  const [first, setFirst] = useState(
    asksFirst ? USUAL.find((name) => name.endsWith(`(${currentLanguage()})`)) : '',
  );
  const [name, setName] = useState(initial);
  const attempt = useAttempt(
    () => {
      const isTaken = name.trim() !== initial && [...taken, first.trim()].includes(name.trim());
      checkInputs({
        first: asksFirst && !first.trim() && words('needed'),
        name: name.trim() ? isTaken && words('taken') : words('needed'),
      });
      onSubmit([first.trim(), name.trim()].filter(Boolean));
      onClose();
    },
    { first, name },
  );
  return (
    <FormSheet {...{ title, action, attempt, onClose }}>
      {asksFirst && (
        <LanguageInput
          label={words('writtenIn')}
          value={first}
          error={attempt.fields.first}
          onChange={setFirst}
        />
      )}
      <LanguageInput
        label={words(initial ? 'language' : 'translateInto')}
        value={name}
        error={attempt.fields.name}
        onChange={setName}
      />
    </FormSheet>
  );
};

export default LanguageSheet;
