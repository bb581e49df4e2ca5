import { useMemo, useState } from 'react';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';

/** What cards and table cells can `open`, and the `sheet` that is open: `{ kind, id, span }`. */
const useReportActions = () => {
  const { allows } = useProject();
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
      recordsOf: () => undefined,
      menuOf: (indicator) => [
        allows('enterIndicatorValue') && item('comment', 'chat-bubble-outline', indicator),
        item('history', 'history', indicator),
        allows('editIndicators') && item('editor', 'edit', indicator),
      ],
    };
  }, [allows]);
  return { sheet, open, close: () => setSheet(null) };
};

export default useReportActions;
