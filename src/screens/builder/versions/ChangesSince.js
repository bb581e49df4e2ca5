import { useMemo } from 'react';
import { diffVersions } from '../../../../domain/forms/diffVersions';
import { formVersion } from '../../../api/publishedForms';
import ReadState from '../../../components/ReadState';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';
import ChangeList from './ChangeList';

/** How `form` differs from a published version. */
const ChangesSince = ({ formId, version, form }) => {
  const read = useRead(formVersion, { formId, version });
  const changes = useMemo(() => read.data && diffVersions(read.data, form), [read.data, form]);
  return (
    <>
      <Text variant='heading' role='heading' aria-level={3}>
        {t('builder.changes.since', { version })}
      </Text>
      <ReadState read={read}>
        {() => <ChangeList changes={changes} forms={[read.data, form]} />}
      </ReadState>
    </>
  );
};

export default ChangesSince;
