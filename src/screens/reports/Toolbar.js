import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Inline from '../../components/Inline';
import MenuButton from '../../components/MenuButton';
import SelectField from '../../components/SelectField';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { space } from '../../themes';

/** The period and the view, which live in the address, and what can be done with the whole report. */
const Toolbar = ({ periods, period, params, open, onChoose }) => {
  const { project, allows } = useProject();
  const views = [
    { value: undefined, label: t('reports.views.cards') },
    { value: 'table', label: t('reports.views.table') },
  ];
  // Above a table the bar does not scroll away, so on a phone it keeps to one line.
  const isBrief = !useIsWide() && params.view === 'table';
  const files = [
    {
      icon: 'description',
      label: t('reports.download.open'),
      onPress: () => open.sheet('download'),
    },
    { icon: 'download', label: t('reports.export.title'), onPress: () => open.sheet('csv') },
  ];
  const more = [
    ...(isBrief ? files : []),
    {
      icon: 'lock',
      label: t(allows('editIndicators') ? 'reports.closing.title' : 'reports.closing.log'),
      onPress: () => open.sheet('closing'),
    },
    allows('editIndicators') && {
      icon: 'delete',
      label: t('indicators.deleted.title'),
      onPress: () => open.sheet('deleted'),
    },
  ];
  const menu = <MenuButton name={t('common.tabs.Reports')} items={more} />;
  return (
    <Inline wrap style={styles.bar}>
      <Inline style={styles.choices}>
        <SelectField
          label={t('reports.period')}
          options={periods}
          value={period.value}
          onChange={(value) => onChoose({ period: value })}
          style={styles.period}
        />
        <Chips
          label={t('reports.view')}
          options={views}
          value={params.view}
          onChange={(view) => onChoose({ view })}
        />
        {isBrief && menu}
      </Inline>
      {!isBrief && (
        <Inline wrap>
          {files.map(({ label, onPress }, index) => (
            <Button
              key={label}
              kind={index === 0 ? 'main' : 'outlined'}
              compact
              title={label}
              onPress={onPress}
            />
          ))}
          {menu}
        </Inline>
      )}
      {project.closedThrough && !isBrief ? (
        <View style={styles.closed}>
          <Badge
            tone='quiet'
            icon='lock'
            text={t('reports.closing.closedThrough', { date: formatDate(project.closedThrough) })}
          />
        </View>
      ) : null}
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: { padding: space.lg, paddingBottom: space.sm, justifyContent: 'space-between' },
  choices: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 400 },
  period: { flex: 1 },
  closed: { width: '100%' },
});

export default Toolbar;
