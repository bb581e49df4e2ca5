import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formProgress } from '../../api/quality';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import ReadState from '../../components/ReadState';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import CollectorTable, { MEASURES } from './CollectorTable';
import TargetCard from './TargetCard';
import TargetSheet from './TargetSheet';

/** Who has sent what and when, how good it looks, and how much of the sample is in. */
const ProgressView = ({ form, tables, language, filters, setFilters }) => {
  const read = useRead(formProgress, { ...filters, sort: undefined, language });
  const [isSetting, setSetting] = useState(false);
  const { allows } = useProject();
  const targetButton = (title) =>
    allows('editForms') && (
      <Button
        kind='plain'
        compact
        icon='track-changes'
        title={title}
        onPress={() => setSetting(true)}
      />
    );

  const draw = (progress) => {
    const { people, target, flagged } = progress;
    const silent = people.filter(({ total }) => total === 0).map(({ name }) => name);
    return (
      <ScrollView>
        <Stack gap='md' style={styles.top}>
          <Inline wrap style={styles.tiles}>
            {Object.entries(MEASURES).map(([name, { of, write }]) => (
              <Card key={name} style={styles.tile}>
                <Text variant='title'>{write(of(progress))}</Text>
                <Text variant='small' color='muted'>
                  {t(`quality.measures.${name}`)}
                </Text>
              </Card>
            ))}
          </Inline>
          {target && (
            <TargetCard target={target}>{targetButton(t('quality.target.change'))}</TargetCard>
          )}
          {silent.length > 0 && (
            <Notice tone='warning' text={t('quality.sentNothing', { names: silent.join(', ') })} />
          )}
          <Inline wrap>
            <Text variant='heading' role='heading' aria-level={2} style={styles.heading}>
              {t('quality.byDay')}
            </Text>
            {flagged > 0 && (
              <Button
                kind='plain'
                compact
                icon='flag'
                title={t('quality.seeFlagged', { count: flagged })}
                onPress={() => setFilters({ flag: filters.flag ?? 'any', view: undefined })}
              />
            )}
            {!target && targetButton(t('quality.target.set'))}
          </Inline>
        </Stack>
        {people.length > 0 ? (
          <CollectorTable
            progress={progress}
            showsToday={!(filters.to < progress.today)}
            onOpen={({ id }) => setFilters({ submittedBy: id, view: undefined })}
          />
        ) : (
          <EmptyState icon='groups' text={t('quality.nobody')} />
        )}
        {isSetting && (
          <TargetSheet
            formId={filters.formId}
            {...{ form, tables, language, target }}
            onClose={() => setSetting(false)}
          />
        )}
      </ScrollView>
    );
  };
  return <ReadState read={read}>{draw}</ReadState>;
};

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 100, gap: 0, padding: space.md },
  heading: { flexGrow: 1 },
});

export default ProgressView;
