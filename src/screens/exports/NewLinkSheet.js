import { useMemo, useState } from 'react';
import { languageFor } from '../../../domain/forms/languages';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { linkChoicesOf, linkKeyOf, startsTicked } from '../../../domain/tables/linkColumns';
import { shortened } from '../../../domain/answers/overview';
import { createDataLink } from '../../api/exports';
import { formTables } from '../../api/tables';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceSheet from '../../components/ChoiceSheet';
import FormSheet from '../../components/FormSheet';
import Inline from '../../components/Inline';
import ReadState from '../../components/ReadState';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { currentLanguage, t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import WordingChoices from './WordingChoices';

const MAX_LABEL_LENGTH = 120;

const word = (key, params) => t(`tables.links.${key}`, params);

/** What a link could serve, as the options of a ChoiceSheet. Personal questions are not among them. */
const optionsOf = (tables = []) =>
  tables.flatMap((table) =>
    linkChoicesOf(table)
      .filter(({ key, isPersonal }) => !isPersonal && (key || !table.key))
      .map((column) => ({
        value: linkKeyOf(column),
        label: column.key
          ? shortened(column.label, MAX_LABEL_LENGTH)
          : word(`properties.${column.property}`),
        hint: formatFacts(table.key && table.title, column.key),
        startsTicked: startsTicked(column),
        isPointOf: (repeat) => column.type === 'gps' && table.key === repeat,
      })),
  );

/** Makes a data link to what `filters` show. `onMade` gets it, with its addresses. */
const NewLinkSheet = ({ form, filters, filterText, language: shown, onMade, onClose }) => {
  const { projectId, formId, ...withinForm } = filters;
  const read = useRead(formTables, { projectId, formId, language: shown });
  const options = useMemo(() => optionsOf(read.data?.items), [read.data]);
  const usual = options.filter((option) => option.startsTicked).map(({ value }) => value);
  const { values, typed, picked, changed } = useInputs({ name: '', keys: usual, labels: true });
  const { value: keys, onChange: setKeys } = picked('keys');
  const [isChoosing, setChoosing] = useState(false);
  const wanted = values.language ?? shown ?? currentLanguage();
  const language = languageFor(form, wanted) ?? wanted;

  const create = useWrite(createDataLink);
  const attempt = useAttempt(async () => {
    const name = values.name.trim();
    checkInputs({ name: !name && t('common.nameNeeded') });
    const wording = {
      labels: values.labels,
      headings: values.worded ? 'labels' : 'keys',
      language,
    };
    const { data } = await create({ formId, name, keys, filters: { ...withinForm, ...wording } });
    const points = options.filter((option) => option.isPointOf(filters.repeat));
    onMade({ ...data, hasPoints: points.some(({ value }) => keys.includes(value)) });
    onClose();
  }, values);

  const toggle = (key) =>
    setKeys(keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]);
  const columns = () => (
    <Card>
      <Text variant='strong'>{word('chosen', { chosen: keys.length, total: options.length })}</Text>
      <Text variant='small'>{word('chosenHint')}</Text>
      <Inline wrap>
        <Button kind='outlined' compact title={word('choose')} onPress={() => setChoosing(true)} />
        <Button kind='plain' compact title={word('untickAll')} onPress={() => setKeys([])} />
      </Inline>
    </Card>
  );
  return (
    <FormSheet title={word('add')} action={word('create')} {...{ attempt, changed, onClose }}>
      <TextField
        label={t('common.name')}
        hint={word('nameHint')}
        maxLength={MAX_NAME_LENGTH}
        {...typed('name', attempt)}
      />
      <Card>
        <Text variant='strong'>{filterText}</Text>
        <Text variant='small'>{word('filtersHint')}</Text>
      </Card>
      <ReadState read={read}>{columns}</ReadState>
      <WordingChoices {...{ picked, language }} languages={form.languages ?? []} />
      {isChoosing && (
        <ChoiceSheet
          multiple
          title={word('choose')}
          options={options}
          value={keys}
          onChange={toggle}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormSheet>
  );
};

export default NewLinkSheet;
