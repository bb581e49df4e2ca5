import { useState } from 'react';
import { ScrollView } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { t } from '../../../i18n';
import AddButtons from './AddButtons';
import PasteQuestionsSheet from './PasteQuestionsSheet';

/** Stands in for the outline of a form that has nothing in it yet. */
const FirstSteps = () => {
  const [pasting, setPasting] = useState(false);
  return (
    <>
      <ScrollView>
        <EmptyState icon='playlist-add' text={t('builder.outline.empty')}>
          <Button
            kind='plain'
            icon='content-paste'
            title={t('builder.pasteQuestions.title')}
            onPress={() => setPasting(true)}
          />
        </EmptyState>
      </ScrollView>
      <AddButtons />
      {pasting && <PasteQuestionsSheet onClose={() => setPasting(false)} />}
    </>
  );
};

export default FirstSteps;
