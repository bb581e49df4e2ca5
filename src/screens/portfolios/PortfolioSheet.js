import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { createPortfolio, renamePortfolio } from '../../api/portfolios';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';

/** Names a portfolio: a new one, when it has no id yet. */
const PortfolioSheet = ({ portfolio: { id, orgId, name: before = '' }, onClose }) => {
  const create = useWrite(createPortfolio);
  const rename = useWrite(renamePortfolio);
  const { values, changed, edit, typed } = useInputs({ name: before });
  const attempt = useAttempt(async () => {
    const name = values.name.trim();
    checkInputs({ name: !name && t('common.nameNeeded') });
    await (id ? rename({ id, name, edit }) : create({ id: newId(), orgId, name }));
    onClose();
  });
  return (
    <FormSheet
      title={t(id ? 'portfolios.rename' : 'portfolios.new')}
      action={t(id ? 'common.save' : 'common.create')}
      {...{ attempt, changed, onClose }}
    >
      <TextField
        label={t('portfolios.name')}
        {...typed('name', attempt)}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
    </FormSheet>
  );
};

export default PortfolioSheet;
