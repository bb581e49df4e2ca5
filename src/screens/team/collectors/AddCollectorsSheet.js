import { useState } from 'react';
import { MAX_NEW_COLLECTORS, repeatedNames, splitNames } from '../../../../domain/collectors/names';
import { MAX_NAME_LENGTH } from '../../../../domain/limits';
import { addCollectors } from '../../../api/collectors';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import useWrite from '../../../redux/useWrite';
import { newId } from '../../../services/newId';

const problemWith = (names) => {
  if (names.length === 0) return t('collectors.namesNeeded');
  if (names.length > MAX_NEW_COLLECTORS)
    return t('collectors.tooMany', { max: MAX_NEW_COLLECTORS });
  const tooLong = names.find((name) => name.length > MAX_NAME_LENGTH);
  return tooLong && t('collectors.tooLong', { start: tooLong.slice(0, 40) });
};

/** Takes a list of names, shows how it reads them, and gives `onAdded` their cards. */
const AddCollectorsSheet = ({ onAdded, onClose }) => {
  const { project, projectId } = useProject();
  const add = useWrite(addCollectors);
  const [{ text, key }, setList] = useState({ text: '' });
  const names = splitNames(text);
  // As it was on opening, or the new names would repeat themselves while they are being saved.
  const [taken] = useState(() => project.members.map(({ name }) => name));
  const repeated = repeatedNames(names, taken);
  const attempt = useAttempt(
    async () => {
      checkInputs({ text: problemWith(names) });
      onAdded((await add({ projectId, names, key })).data.items);
    },
    { text },
  );

  return (
    <FormSheet
      title={t('collectors.add')}
      action={t('collectors.makeCards')}
      changed={names.length > 0}
      {...{ attempt, onClose }}
    >
      <TextField
        label={t('collectors.names')}
        hint={t('collectors.namesHint')}
        value={text}
        onChangeText={(typed) => setList({ text: typed, key: newId() })}
        error={attempt.fields.text}
        multiline
        rows={8}
        autoFocus
        autoCapitalize='words'
        autoCorrect={false}
      />
      {repeated.length > 0 && (
        <Notice
          tone='warning'
          text={t('collectors.repeated', { names: formatFacts(...repeated) })}
        />
      )}
      {names.length > 0 && (
        <Notice icon='group' text={t('collectors.counted', { count: names.length })}>
          <Text variant='small' color='muted'>
            {formatFacts(...names.slice(0, MAX_NEW_COLLECTORS))}
          </Text>
        </Notice>
      )}
    </FormSheet>
  );
};

export default AddCollectorsSheet;
