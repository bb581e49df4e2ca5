import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { registerCoverage } from '../../../api/registers';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Inline from '../../../components/Inline';
import ProgressBar from '../../../components/ProgressBar';
import ReadState from '../../../components/ReadState';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useProject from '../../../hooks/useProject';
import { formatNumber } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import { space, widths } from '../../../themes';
import { labels } from '../../reports/labels';
import { counted, entryFacts, entryName, words } from '../wording';

const MissedSheet = ({ title, asked, register, entries, onOpen, onClose }) => {
  const read = useRead(registerCoverage, asked);
  const missed = new Set(read.data?.items.find(({ missedIds }) => missedIds)?.missedIds);
  return (
    <Sheet title={title} onClose={onClose} scroll={false} tall>
      <RowList
        read={read}
        items={entries.filter(({ id }) => missed.has(id))}
        renderRow={(entry) => (
          <Row
            title={entryName(entry)}
            subtitle={entryFacts(register, entry)}
            onPress={() => {
              onClose();
              onOpen(entry.id);
            }}
          />
        )}
      />
    </Sheet>
  );
};

const Period = ({ name, period: { expected, visited }, isRunning, onShowMissed }) => {
  const title = counted(isRunning ? 'coverage.left' : 'coverage.missed', expected - visited);
  return (
    <Inline wrap gap='md'>
      <Stack gap='xs' style={styles.period}>
        <Inline style={styles.figures}>
          <Text>{name}</Text>
          <Text variant='strong'>
            {words('coverage.share', {
              visited: formatNumber(visited),
              expected: formatNumber(expected),
            })}
          </Text>
        </Inline>
        <ProgressBar label={name} percent={expected && (100 * visited) / expected} />
      </Stack>
      <Button
        kind='plain'
        compact
        title={title}
        disabled={visited === expected}
        onPress={() => onShowMissed(`${name} · ${title}`)}
        style={styles.missed}
      />
    </Inline>
  );
};

const FormCoverage = ({ form: { formId, name, frequency }, ...opened }) => {
  const { project, projectId } = useProject();
  const asked = { projectId, registerId: opened.register.id, formId, frequency };
  const read = useRead(registerCoverage, asked);
  const [shown, setShown] = useState();
  return (
    <Card outlined>
      <Text variant='heading' role='heading' aria-level={2}>
        {name}
      </Text>
      <Text variant='small' color='muted'>
        {words('coverage.about')}
      </Text>
      <ReadState read={read}>
        {({ items }) =>
          [...items]
            .reverse()
            .map((period, at) => (
              <Period
                key={period.periodStart}
                name={labels().period({ ...project, frequency }, period.periodStart)}
                period={period}
                isRunning={at === 0}
                onShowMissed={(title) =>
                  setShown({ title, asked: { ...asked, missedIn: period.periodStart } })
                }
              />
            ))
        }
      </ReadState>
      {shown && <MissedSheet {...shown} {...opened} onClose={() => setShown()} />}
    </Card>
  );
};

/** For each form that is expected for every entry: how many it reached in each period. */
const Coverage = ({ register, entries, onOpen }) => (
  <ScrollView contentContainerStyle={styles.content}>
    {register.forms
      .filter(({ frequency }) => frequency)
      .map((form) => (
        <FormCoverage key={form.formId} {...{ form, register, entries, onOpen }} />
      ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: widths.reading,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  period: { flex: 1, minWidth: 160 },
  figures: { justifyContent: 'space-between' },
  missed: { minWidth: 116 },
});

export default Coverage;
