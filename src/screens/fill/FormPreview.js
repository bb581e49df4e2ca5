import { useCallback, useEffect, useMemo, useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ReadState from '../../components/ReadState';
import { takePhoto } from '../../device/camera';
import { remove } from '../../device/photoFiles';
import useLoadedForm from '../../hooks/useLoadedForm';
import { t } from '../../i18n';
import { previewable } from './previewable';
import TrialFiller from './TrialFiller';

/** The camera, for photos that last only as long as the caller. */
const usePassingCamera = () => {
  const [names] = useState([]);
  useEffect(() => () => names.splice(0).forEach((name) => remove(name)), [names]);
  return useCallback(
    async ({ onTaken }) => {
      const result = await takePhoto({ onTaken });
      if (result.name) names.push(result.name);
      return result;
    },
    [names],
  );
};

/**
 * The real fill screen on a form that may be half built, storing nothing. It scrolls to `focusKey`.
 * Each edit of the form starts a new trial with the last one's answers, and calls
 * `onTrial({ filling, pathOf })`. `renderHidden({ filling, path })` explains a hidden question.
 */
const FormPreview = ({ form, initialAnswers, ...trial }) => {
  const loaded = useLoadedForm(useMemo(() => previewable(form), [form]));
  const usable = loaded.data ?? loaded.earlier;
  // It is undefined until the first Submit, after which `initialAnswers` no longer apply.
  const [passed, setPassed] = useState();
  const openCamera = usePassingCamera();
  const onSubmit = useCallback(() => setPassed(true), []);

  if (!usable) return <ReadState read={loaded} />;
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
    <TrialFiller
      form={usable}
      initialAnswers={passed === undefined ? initialAnswers : undefined}
      {...{ openCamera, onSubmit, ...trial }}
    />
  );
};

export default FormPreview;
