import { deletedIndicators, restoreIndicator } from '../../api/indicators';
import Button from '../../components/Button';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Sheet from '../../components/Sheet';
import { toast, toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDay, formatFacts } from '../../i18n/format';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { sayRefusal } from './problemTexts';

/** The indicators that were deleted in the last 30 days, each with a way back. */
const DeletedSheet = ({ onClose }) => {
  const { project, projectId } = useProject();
  const read = useRead(deletedIndicators, { projectId });
  const write = useWrite(restoreIndicator);
  const restore = ({ id, name }) =>
    write({ projectId, id })
      .catch(sayRefusal)
      .then(() => toast(t('indicators.deleted.restored', { name })), toastError);
  return (
    <Sheet title={t('indicators.deleted.title')} scroll={false} onClose={onClose}>
      <RowList
        read={read}
        items={read.data}
        empty={{ icon: 'delete', text: t('indicators.deleted.none') }}
        renderRow={(one) => (
          <Row
            title={one.name}
            subtitle={formatFacts(formatDay(one.deletedAt, project.timeZone), one.deletedByName)}
            avatar={false}
            trailing={
              <Button
                kind='outlined'
                compact
                title={t('indicators.deleted.restore')}
                label={t('reports.actionOn', {
                  action: t('indicators.deleted.restore'),
                  name: one.name,
                })}
                onPress={() => restore(one)}
              />
            }
          />
        )}
      />
    </Sheet>
  );
};

export default DeletedSheet;
