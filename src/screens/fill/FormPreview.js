import { useCallback, useEffect, useMemo, useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { takePhoto } from '../../device/camera';
import { remove } from '../../device/photoFiles';
import { t } from '../../i18n';
import Filler from './form/Filler';
import { previewable } from './previewable';

const NO_ANSWERS = { answers: {} };

/** The camera, for photos that last only as long as the caller. */
const usePassingCamera = () => {
  const [names] = useState([]);
  useEffect(() => () => names.splice(0).forEach((name) => remove(name)), [names]);
  return useCallback(async () => {
    const result = await takePhoto();
    if (result.name) names.push(result.name);
    return result;
  }, [names]);
};

/** The real fill screen on a form that may be half built, storing nothing. It scrolls to `focusKey`. */
const FormPreview = ({ form, focusKey }) => {
  const usable = useMemo(() => previewable(form), [form]);
  const [passed, setPassed] = useState(false);
  const openCamera = usePassingCamera();
  const onSubmit = useCallback(() => setPassed(true), []);

  if (usable.fields.length === 0) {
    return <EmptyState icon='visibility' text={t('fill.noQuestions')} />;
  }
  if (passed) {
    return (
      <EmptyState icon='check' text={t('fill.previewPassed')}>
        <Button kind='outlined' title={t('fill.startAgain')} onPress={() => setPassed(false)} />
      </EmptyState>
    );
  }
  return (
    <Filler form={usable} start={NO_ANSWERS} follow={focusKey} {...{ openCamera, onSubmit }} />
  );
};

export default FormPreview;
