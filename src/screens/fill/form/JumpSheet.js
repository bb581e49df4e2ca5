import { StyleSheet } from 'react-native';
import Sheet from '../../../components/Sheet';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import PageList from './PageList';
import ProblemList from './ProblemList';

/** The way to any problem met so far, any page, or the summary. */
const JumpSheet = ({ interview, actions, onClose }) => {
  const onGo = (path) => {
    onClose();
    actions.go(path);
  };
  return (
    <Sheet title={t('fill.pages')} onClose={onClose} scroll={false}>
      <PageList
        {...{ interview, onGo }}
        header={<ProblemList {...{ interview, onGo }} style={styles.problems} />}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  problems: { marginHorizontal: space.lg, marginBottom: space.md },
});

export default JumpSheet;
