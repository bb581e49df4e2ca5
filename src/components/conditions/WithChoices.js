import { useMemo } from 'react';
import { choicesOf, listNamed } from '../../../domain/forms/lists';
import useLoadedForm from '../../hooks/useLoadedForm';
import { t } from '../../i18n';
import ReadState from '../ReadState';

const AtHand = ({ form, field, children }) => {
  const { lists } = form;
  const choices = useMemo(() => {
    if (field.type !== 'select' && field.type !== 'multiselect') {
      return [true, false].map((value) => ({
        value,
        label: t(value ? 'common.yes' : 'common.no'),
      }));
    }
    // A list may offer one value under several filters.
    return [
      ...new Map(choicesOf({ lists }, field).map((choice) => [choice.value, choice])).values(),
    ];
  }, [lists, field]);
  return children(choices);
};

const FromFile = ({ form: { id, files }, list, ...rest }) => {
  const read = useLoadedForm(useMemo(() => ({ id, files, lists: [list] }), [id, files, list]));
  return <ReadState read={read}>{(loaded) => <AtHand form={loaded} {...rest} />}</ReadState>;
};

/** Draws `children(choices)` for a select or a yes/no, first reading a long list or a register. */
const WithChoices = ({ form, field, children }) => {
  const list = field.list && listNamed(form, field.list);
  const Source = (list?.file || list?.register) && !list.rows ? FromFile : AtHand;
  return <Source {...{ form, field, list }}>{children}</Source>;
};

export default WithChoices;
