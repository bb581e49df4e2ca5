import { FlatList, StyleSheet, View } from 'react-native';
import { progressOf } from '../../../../domain/answers/overview';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import { SUMMARY } from './fillState';
import { pageTitle } from './pageTitle';
import ProblemList from './ProblemList';
import { usePartOf } from './useFilling';

const iconOf = ({ answered, total }, isCurrent) => {
  if (isCurrent) return 'arrow-forward';
  return answered === total ? 'check' : 'more-horiz';
};

/** The way to any problem met so far, any page, or the summary. */
const JumpSheet = ({ filling, onGo, onClose }) => {
  const { pages, position, values, problems, toFix } = usePartOf(filling);
  const go = (place) => {
    onClose();
    onGo(place);
  };

  const renderPage = ({ item: page, index }) => {
    const progress = progressOf(page.fields, values);
    const count = page.fields.filter((field) => toFix.includes(field)).length;
    return (
      <Row
        icon={iconOf(progress, index === position)}
        title={pageTitle(page) || t('fill.page', { number: index + 1 })}
        subtitle={progress.total > 0 ? t('fill.answeredOf', progress) : undefined}
        onPress={() => go(page.fields[0].key)}
      >
        {count > 0 && <Badge tone='error' text={t('fill.toFix', { count })} />}
      </Row>
    );
  };

  return (
    <Sheet title={t('fill.pages')} onClose={onClose} scroll={false}>
      <FlatList
        data={pages}
        keyExtractor={(page) => String(page.index)}
        renderItem={renderPage}
        ListHeaderComponent={
          toFix.length > 0 ? (
            <View style={styles.problems}>
              <ProblemList fields={toFix} problems={problems} onGo={go} />
            </View>
          ) : null
        }
      />
      <Row icon='fact-check' title={t('fill.checkAnswers')} onPress={() => go(SUMMARY)} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  problems: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

export default JumpSheet;
