import { useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { putFile } from '../../../../domain/forms/editing/sharedLists';
import { columnsReadFrom } from '../../../../domain/xlsform/columnsRead';
import { formFile } from '../../../api/publishedForms';
import { storeFormFile } from '../../../api/xlsform';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import { StoredPicture } from '../../../components/fields/FormPicture';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { pickFile } from '../../../device/filePicker';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import useWrite from '../../../redux/useWrite';
import { colors, space } from '../../../themes';
import TablePreview from '../lists/TablePreview';
import { useEditor, useEditorState, useForm } from '../state/editorHooks';
import { ImportReportContext } from './useImportReport';
import { rethrowTranslated } from './wording';

const EXTENSIONS = {
  list: ['csv', 'tsv', 'txt', 'xlsx', 'xls', 'geojson', 'json'],
  picture: ['jpg', 'jpeg', 'png', 'webp'],
};
const BADGES = {
  added: { tone: 'good' },
  list: { tone: 'error' },
  picture: { tone: 'quiet', icon: 'image' },
};

/** What the server read from a list: its size and first rows, and any column that it lacks. */
const ListContent = ({ formId, file: { name, kind, hash, columns, rowCount } }) => {
  const { data } = useRead(formFile, { formId, hash, kind });
  const form = useForm();
  const { formulas } = useMemo(() => columnsReadFrom(form, name), [form, name]);
  const lacking = formulas.filter((column) => !columns.includes(column));
  const counted = (what, count) =>
    t(`xlsform.files.${what}`, { count, number: formatNumber(count) });
  return (
    <>
      <Text variant='small'>
        {[counted('rows', rowCount), counted('columns', columns.length)].join(' · ')}
      </Text>
      <TablePreview columns={columns} rows={data?.rows ?? []} />
      {lacking.length > 0 && (
        <Notice tone='warning' text={t('xlsform.files.lacks', { columns: lacking.join(', ') })} />
      )}
    </>
  );
};

/** One file that an imported form uses: the button that adds it, and then what was read from it. */
const FileCard = ({ wanted: { name, kind, usedBy } }) => {
  const editor = useEditor();
  const { formId } = useContext(ImportReportContext);
  const store = useWrite(storeFormFile);
  const file = useEditorState(({ draft }) =>
    draft.settings.files?.find((one) => one.name === name),
  );
  const attempt = useAttempt(async () => {
    const picked = await pickFile(EXTENSIONS[kind]);
    if (!picked) return;
    const { data } = await store({ id: formId, name, file: picked }).catch(rethrowTranslated);
    editor.edit((draft) => putFile(draft, data.file));
  });
  const [state, action] = file ? ['added', 'replace'] : [kind, 'add'];

  return (
    <Stack gap='sm' style={styles.card}>
      <Inline>
        <Stack gap='xs' style={styles.words}>
          <Text variant='strong'>{name}</Text>
          <Badge {...BADGES[state]} text={t(`xlsform.files.states.${state}`)} />
        </Stack>
        <Button
          kind={file ? 'plain' : 'outlined'}
          compact
          icon='upload-file'
          title={t(`xlsform.files.${action}`)}
          label={t(`xlsform.files.${action}Named`, { name })}
          busy={attempt.busy}
          onPress={attempt.run}
        />
      </Inline>
      <Text variant='small' color='muted' numberOfLines={2}>
        {t('xlsform.files.usedBy', { question: usedBy })}
      </Text>
      <ErrorNotice error={attempt.error} />
      {file?.kind === 'list' && <ListContent formId={formId} file={file} />}
      {file?.kind === 'picture' && (
        <StoredPicture file={{ formId, hash: file.hash, kind: file.kind }} style={styles.picture} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
  words: { flex: 1 },
  picture: { width: 96, height: 96 },
});

export default FileCard;
