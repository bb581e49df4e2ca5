import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import { leftOutText } from './explain';
import { spanLabel } from './labels';

/** The data table's filters for the records behind a figure, or behind one `part` of it. */
const filtersFor = (indicator, span, figure, { key, group, label } = {}) => ({
  formId: indicator.formId,
  repeat: indicator.repeat ?? undefined,
  figure: JSON.stringify({ indicatorId: indicator.id, ...span, key, group }),
  figureLabel: formatFacts(
    indicator.name,
    spanLabel(indicator, span),
    label ?? leftOutText(indicator, figure),
  ),
});

/** What cards and table cells can `open`, and the `sheet` that is open: `{ kind, id, span }`. */
const useReportActions = () => {
  const { projectId, allows } = useProject();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const open = useMemo(() => {
    const opener = (kind) => (indicator, span) => setSheet({ kind, id: indicator?.id, span });
    const item = (kind, icon, indicator) => ({
      icon,
      label: t(`reports.menu.${kind}`),
      onPress: () => opener(kind)(indicator),
    });
    return {
      sheet: (kind) => setSheet({ kind }),
      value: opener('value'),
      figure: opener('figure'),
      comment: opener('comment'),
      history: opener('history'),
      mayEnter: ({ source, recount }) =>
        source === 'manual' && !recount && allows('enterIndicatorValue'),
      /** A function that opens a figure's records, or those of a part; undefined if there is no way. */
      recordsOf: (indicator, span, figure) =>
        indicator.formId && !indicator.recount && allows('viewAllSubmissions')
          ? (part) => {
              setSheet(null);
              navigation.navigate('Data', {
                projectId,
                ...filtersFor(indicator, span, figure, part),
              });
            }
          : undefined,
      menuOf: (indicator) => [
        allows('enterIndicatorValue') && item('comment', 'chat-bubble-outline', indicator),
        item('history', 'history', indicator),
        allows('editIndicators') && item('editor', 'edit', indicator),
      ],
    };
  }, [allows, navigation, projectId]);
  return { sheet, open, close: () => setSheet(null) };
};

export default useReportActions;
