import { StyleSheet, View } from 'react-native';
import RowList from '../../../components/RowList';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import { nodeTitle } from '../../logframe/nodeTitle';
import IndicatorCard from './IndicatorCard';
import TaskCompletion from './TaskCompletion';

/** Lines of so many cards. The first line of the goal, and of each outcome, has its `heading`. */
const linesOf = (entries, perLine) => {
  const lines = [];
  let heading;
  for (const entry of entries) {
    if (entry.level === 'goal' || entry.level === 'outcome') heading = entry;
    for (const indicator of entry.indicators) {
      if (heading || lines.at(-1).cards.length === perLine)
        lines.push({ id: indicator.id, heading, cards: [] });
      lines.at(-1).cards.push({ indicator, place: nodeTitle(entry) });
      heading = undefined;
    }
  }
  return lines;
};

/** A card for each indicator, under its outcome, and then the tasks. `entries` is the log frame in order. */
const CardList = ({ read, entries = [], header, today, range, open }) => {
  const { allows } = useProject();
  const perLine = useIsWide() ? 2 : 1;
  const renderLine = ({ heading, cards }) => (
    <View style={styles.line}>
      {heading && (
        <Text variant='heading' role='heading' aria-level={2} style={styles.heading}>
          {t('reports.entry', { title: nodeTitle(heading), narrative: heading.narrative })}
        </Text>
      )}
      <View style={styles.cards}>
        {cards.map((card) => (
          <View key={card.indicator.id} style={styles.card}>
            <IndicatorCard {...card} {...{ today, range, open }} isAlone={cards.length < perLine} />
          </View>
        ))}
      </View>
    </View>
  );
  return (
    <RowList
      {...{ read, header }}
      items={linesOf(entries, perLine)}
      initialNumToRender={3}
      windowSize={5}
      renderRow={renderLine}
      empty={{ icon: 'insights', text: t('reports.empty') }}
      footer={
        allows('viewAllTasks') && (
          <View style={styles.tasks}>
            <TaskCompletion {...{ today, range }} />
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.sm },
  heading: { paddingHorizontal: space.sm, paddingTop: space.md },
  cards: { flexDirection: 'row' },
  card: { flex: 1, padding: space.sm },
  tasks: { padding: space.lg },
});

export default CardList;
