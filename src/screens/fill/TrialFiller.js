import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { visibleKeys } from '../../../domain/answers/visibility';
import Notice from '../../components/Notice';
import { t } from '../../i18n';
import { space } from '../../themes';
import Filler from './form/Filler';

const NO_ANSWERS = { answers: {} };

/** A Filler that starts empty, and says so when its answers hide the question it should `follow`. */
const TrialFiller = ({ form, follow, ...filler }) => {
  const [{ answers }, setTrial] = useState(NO_ANSWERS);
  const isHidden =
    form.fields.some(({ key }) => key === follow) && !visibleKeys(form, answers).has(follow);
  return (
    <>
      {isHidden && (
        <Notice icon='visibility-off' text={t('fill.previewHides')} style={styles.notice} />
      )}
      <Filler {...{ form, follow, ...filler }} start={NO_ANSWERS} onChange={setTrial} />
    </>
  );
};

const styles = StyleSheet.create({ notice: { margin: space.sm } });

export default TrialFiller;
