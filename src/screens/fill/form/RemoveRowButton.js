import { Keyboard } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import { confirm } from '../../../components/confirm';
import IconButton from '../../../components/IconButton';
import { t } from '../../../i18n';
import { colors } from '../../../themes';
import useWatched from './useWatched';

const canRemove = ({ filling }, row) => filling.canRemoveRow(parsePath(row).slice(0, -1));

/** Removes the row called `name`, after asking. It is absent where the form sets the number of rows. */
const RemoveRowButton = ({ interview, row, name }) => {
  if (!useWatched(canRemove, interview, row)) return null;

  const remove = async () => {
    Keyboard.dismiss();
    const agreed = await confirm({
      title: t('fill.rows.removeTitle', { name }),
      message: t('fill.rows.removeMessage'),
      action: t('common.remove'),
    });
    if (agreed) await interview.removeRow(parsePath(row));
  };
  return (
    <IconButton
      icon='delete-outline'
      color={colors.muted}
      label={t('fill.rows.remove', { name })}
      onPress={remove}
    />
  );
};

export default RemoveRowButton;
