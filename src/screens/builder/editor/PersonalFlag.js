import { useMemo } from 'react';
import { personalKeysOf } from '../../../../domain/records/personal';
import Choice from '../../../components/Choice';
import { t } from '../../../i18n';
import { change } from '../state/commands';
import { useEditor, useEditorState, useKey, useSetting } from '../state/editorHooks';

/** Unticking stores `false`, which also clears a mark from an earlier version or from a formula's source. */
const PersonalFlag = ({ id }) => {
  const editor = useEditor();
  const [own, key] = [useSetting(id, 'personal'), useKey(id)];
  const form = useEditorState(({ review }) => review.form);
  const isInherited = useMemo(
    () => own === undefined && personalKeysOf([form]).has(key),
    [own, form, key],
  );
  return (
    <Choice
      label={t('data.personal.title')}
      hint={t(isInherited ? 'data.personal.inherited' : 'data.personal.hint')}
      checked={own || isInherited}
      onChange={(personal) => change(editor, id, { personal })}
    />
  );
};

export default PersonalFlag;
