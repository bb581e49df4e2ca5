import { useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../../../domain/indicators/problems';
import { editOf, isEmptyEdit } from '../../../../domain/sync/edits';
import { setComment } from '../../../api/reports';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';

/** Writes why an indicator is above or below its target in the `period` that Reports shows. */
const CommentSheet = ({ indicator: { id, name, comments }, period: { range, label }, onClose }) => {
  const { projectId } = useProject();
  const save = useWrite(setComment);
  const [opened] = useState(
    comments.find(({ from, to }) => from === range?.from && to === range?.to) ?? {},
  );
  const { values, changed, typed } = useInputs({ text: opened.text ?? '' });
  const attempt = useAttempt(async () => {
    const text = values.text.trim();
    checkInputs({
      text:
        text.length > MAX_NOTE_LENGTH &&
        t('indicators.problems.textTooLong', { max: MAX_NOTE_LENGTH }),
    });
    const edit = editOf(opened, { text: text || null });
    if (!isEmptyEdit(edit)) await save({ projectId, id, name, range, period: label, edit });
    onClose();
  }, values);
  return (
    <FormSheet title={t('reports.menu.comment')} {...{ attempt, changed, onClose }}>
      <Text variant='strong'>{name}</Text>
      <TextField
        label={t('reports.commentFor', { period: label })}
        hint={t('reports.commentHint')}
        error={attempt.fields.text}
        multiline
        autoFocus
        {...typed('text')}
      />
    </FormSheet>
  );
};

export default CommentSheet;
