import { useState } from 'react';
import { wholeForm } from '../../api/forms';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import Builder from './Builder';

/** Loads a form, and starts a new editing session whenever another copy is to replace the open one. */
const BuilderScreen = ({ route }) => {
  const read = useRead(wholeForm, { id: route.params.formId });
  const [session, setSession] = useState({ count: 0 });
  const opened = session.form ?? read.data;
  if (read.data && !session.form) setSession({ count: 0, form: read.data });

  if (!opened) {
    return (
      <Page title={t('builder.title')}>
        <ReadState read={read} />
      </Page>
    );
  }
  return (
    <Builder
      key={session.count}
      opened={opened}
      form={read.data ?? opened}
      onReplace={(form) => setSession(({ count }) => ({ count: count + 1, form }))}
    />
  );
};

export default BuilderScreen;
