import { useContext } from 'react';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import { t } from '../../../i18n';
import { ImportReportContext } from './useImportReport';
import { summaryOf } from './wording';

/** Asks, before an imported form is published, for its report to be accepted. */
const Acknowledgement = ({ acknowledgement: { ticked, setTicked }, onLeave }) => {
  const { rows, isPending, setOpen } = useContext(ImportReportContext);
  if (!isPending) return null;
  const read = () => {
    onLeave();
    setOpen(true);
  };
  return (
    <Stack gap='sm'>
      <Notice tone='warning' text={t('xlsform.acknowledge.differs', { summary: summaryOf(rows) })}>
        <Button
          kind='plain'
          compact
          icon='list-alt'
          title={t('xlsform.acknowledge.read')}
          onPress={read}
        />
      </Notice>
      <Choice label={t('xlsform.acknowledge.tick')} checked={ticked} onChange={setTicked} />
    </Stack>
  );
};

export default Acknowledgement;
