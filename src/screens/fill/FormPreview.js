import { useCallback, useEffect, useMemo, useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { takePhoto } from '../../device/camera';
import { remove } from '../../device/photoFiles';
import { t } from '../../i18n';
import { previewable } from './previewable';
import TrialFiller from './TrialFiller';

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

/** Counts the times that a key has changed its type, after which the old answers no longer fit. */
const useRetypings = ({ fields }) => {
  const [{ types, count }, setSeen] = useState({ types: new Map(), count: 0 });
  const changed = fields.filter(({ key, type }) => types.get(key) !== type);
  if (changed.length === 0) return count;

  const next = count + Number(changed.some(({ key }) => types.has(key)));
  const newTypes = changed.map(({ key, type }) => [key, type]);
  setSeen({ types: new Map([...types, ...newTypes]), count: next });
  return next;
};

/** The real fill screen on a form that may be half built, storing nothing. It scrolls to `focusKey`. */
const FormPreview = ({ form, focusKey }) => {
  const usable = useMemo(() => previewable(form), [form]);
  const retypings = useRetypings(usable);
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
    <TrialFiller key={retypings} form={usable} follow={focusKey} {...{ openCamera, onSubmit }} />
  );
};

export default FormPreview;
