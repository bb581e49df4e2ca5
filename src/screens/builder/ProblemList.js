import Row from '../../components/Row';
import RowList from '../../components/RowList';
import { t } from '../../i18n';
import { formProblemText } from '../../i18n/formProblemText';
import { useEditor, useEditorState } from './state/editorHooks';
import { numberedName } from './wording';

const VIEW_OF_PART = {
  lists: 'lists',
  languages: 'languages',
  recordName: 'settings',
  entry: 'register',
  saveTo: 'register',
};

/** The form's problems. Each leads to the setting at fault, after `onLeave` has closed the list. */
const ProblemList = ({ header, onLeave }) => {
  const editor = useEditor();
  const problems = useEditorState(({ review }) => review.problems);
  const goTo = ({ item, part, params }) => {
    onLeave();
    if (item && !VIEW_OF_PART[part]) editor.select(item.id, { part: part ?? 'label' });
    else editor.show(VIEW_OF_PART[part] ?? 'questions', params?.list);
  };
  return (
    <RowList
      items={problems}
      keyOf={(_, index) => String(index)}
      header={header}
      renderRow={(problem) => (
        <Row
          icon='error-outline'
          title={
            problem.item ? numberedName(problem.item, problem.index + 1) : t('builder.wholeForm')
          }
          subtitle={formProblemText(problem)}
          onPress={() => goTo(problem)}
        />
      )}
    />
  );
};

export default ProblemList;
