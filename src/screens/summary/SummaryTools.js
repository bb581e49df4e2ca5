import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { REPORT_FILES } from '../../../domain/reports/files';
import { SPLITTING_TYPES } from '../../../domain/summary/conditions';
import { describeSummary } from '../../../domain/summary/table';
import { formSubmitters } from '../../api/data';
import Button from '../../components/Button';
import ChoiceSheet from '../../components/ChoiceSheet';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import { toastError } from '../../components/toast';
import { printHtml, printInstead } from '../../device/printer';
import useAttempt from '../../hooks/useAttempt';
import useIsWide from '../../hooks/useIsWide';
import { currentLanguage, t } from '../../i18n';
import { formatDateTime, formatFacts } from '../../i18n/format';
import useFileDownload from '../../redux/useFileDownload';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import { describeFilters } from '../data/describeFilters';
import useDataFilters from '../data/useDataFilters';
import { printedSummary } from './printedSummary';
import { words, write } from './words';

const canSplit = ({ key, part, type, isPersonal }) =>
  key && !part && !isPersonal && SPLITTING_TYPES.includes(type);
const isChoice = ({ type }) => ['select', 'multiselect', 'yesno'].includes(type);

const splitOptionsIn = (tables) => {
  const columns = tables.flatMap((table) =>
    table.columns.filter(canSplit).map((column) => ({ ...column, hint: table.key && table.title })),
  );
  return [
    { value: undefined, label: t('summary.noSplit') },
    ...[...columns.filter(isChoice), ...columns.filter((column) => !isChoice(column))].map(
      ({ key, label, hint }) => ({ value: key, label, hint }),
    ),
  ];
};

/** How many records a summary is of, and the ways to split, print and download it. `wanted` is its query. */
const SummaryTools = ({ form, tables, extraFilters, wanted, summary, isWhole }) => {
  const { filters, setParams, params } = useDataFilters();
  const { projectId, formId, ...query } = wanted;
  const [isChoosing, setChoosing] = useState(false);
  const wide = useIsWide();
  const people = useRead(formSubmitters, { projectId, formId }, { skip: !filters.submittedBy }).data
    ?.items;
  const { count, note } = summary ? describeSummary(summary, filters, words(), write) : {};
  const title = `${form.name} - ${words().title}`;

  const toHtml = () => {
    const applied = describeFilters({
      form,
      filters,
      extraFilters,
      people,
      figureLabel: params.figureLabel,
    });
    return printedSummary(summary, [
      formatFacts(count, ...applied.map(({ text }) => text), formatDateTime(Date.now())),
      note,
    ]);
  };
  const onBrowserPrint = useEffectEvent(toHtml);
  const isPrintable = useIsFocused() && isWhole;
  useEffect(() => (isPrintable ? printInstead(() => onBrowserPrint()) : undefined), [isPrintable]);

  const download = useFileDownload();
  const saving = useAttempt(() =>
    download({
      url: `/forms/${formId}/summary.xlsx`,
      params: { ...query, locale: currentLanguage() },
      fileName: `${title}.xlsx`,
      type: REPORT_FILES.workbook.type,
    }).catch(toastError),
  );
  const tool = (icon, label, more) =>
    wide ? (
      <Button kind='plain' compact icon={icon} title={label} {...more} />
    ) : (
      <IconButton {...{ icon, label }} {...more} />
    );

  return (
    <>
      <Inline wrap style={styles.sides}>
        <Text variant='strong' style={styles.count}>
          {count}
        </Text>
        <Button
          kind='plain'
          compact
          icon='call-split'
          title={t('summary.splitBy')}
          onPress={() => setChoosing(true)}
        />
        {tool('print', t('summary.print'), {
          disabled: !isWhole,
          onPress: () => printHtml(title, toHtml()).catch(toastError),
        })}
        {tool('download', t('summary.download'), {
          disabled: !summary || saving.busy,
          onPress: saving.run,
        })}
      </Inline>
      {note && (
        <Text variant='caption' color='muted' style={styles.sides}>
          {note}
        </Text>
      )}
      {isChoosing && (
        <ChoiceSheet
          title={t('summary.splitBy')}
          options={splitOptionsIn(tables)}
          value={params.by}
          onChange={(by) => setParams({ by })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.sm, columnGap: 0 },
  count: { flexGrow: 1 },
});

export default SummaryTools;
