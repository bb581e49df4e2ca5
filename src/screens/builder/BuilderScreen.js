import { lazy, Suspense } from 'react';
import { FORM_FORMAT } from '../../../domain/forms/format';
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
  const isTooNew = read.data?.format > FORM_FORMAT;
  const waiting = (
    <Page title={t('builder.title')}>
      <ReadState
        read={{ ...read, data: undefined, ...(isTooNew && { error: { code: 'app_too_old' } }) }}
      />
    </Page>
  );
  return (
    <Suspense fallback={waiting}>
      <BuilderSessions
        formId={route.params.formId}
        form={isTooNew ? undefined : read.data}
        waiting={waiting}
      />
    </Suspense>
  );
};

export default BuilderScreen;
