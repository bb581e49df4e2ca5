import { lazy, Suspense } from 'react';
import { wholeForm } from '../../api/forms';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { loadBuilder } from './loadBuilder';

const BuilderSessions = lazy(loadBuilder);

/** Fetches the form and the builder's code at the same time. */
const BuilderScreen = ({ route }) => {
  const read = useRead(wholeForm, { id: route.params.formId });
  const waiting = (
    <Page title={t('builder.title')}>
      <ReadState read={{ ...read, data: undefined }} />
    </Page>
  );
  return (
    <Suspense fallback={waiting}>
      <BuilderSessions form={read.data} waiting={waiting} />
    </Suspense>
  );
};

export default BuilderScreen;
