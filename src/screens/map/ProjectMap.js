import { useCallback, useMemo, useState } from 'react';
import { mapPoints } from '../../api/map';
import Button from '../../components/Button';
import ChoiceSheet from '../../components/ChoiceSheet';
import { bboxOf } from '../../components/map/bounds';
import MapView from '../../components/map/MapView';
import ReadState from '../../components/ReadState';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDateTime, formatFacts } from '../../i18n/format';
import useRead from '../../redux/useRead';
import { colors, series } from '../../themes';

const BY_STATUS = 'meta/status';
const STATUS_COLORS = { submitted: series[0], approved: colors.good, rejected: colors.error };
const BUTTON_LETTERS = 20;

const pointOf = ({ properties, geometry: { coordinates } }) => ({
  ...properties,
  lng: coordinates[0],
  lat: coordinates[1],
});

const wordedLegend = ({ legend = [] }, { value: colorBy, type }) =>
  legend.map((entry) => {
    const { value } = entry;
    if (colorBy === BY_STATUS)
      return {
        ...entry,
        label: t(`common.submissionStatus.${value}`),
        color: STATUS_COLORS[value],
      };
    return type === 'yesno'
      ? { ...entry, label: t(value === 'true' ? 'common.yes' : 'common.no') }
      : entry;
  });

/**
 * The map of a project, coloured by status, collector or one of the `questions`. Where the server has
 * grouped points, the part in view is read again.
 */
const ProjectMap = ({ filters, questions = [], onOpen }) => {
  const { project, projectId } = useProject();
  const [colorBy, setColorBy] = useState(BY_STATUS);
  const [isChoosing, setChoosing] = useState(false);
  const [bbox, setBbox] = useState();
  const options = [
    { value: BY_STATUS, label: t('map.byStatus') },
    { value: 'meta/submittedBy', label: t('map.byCollector') },
    ...questions.map(({ key, label, type }) => ({ value: key, label, type })),
  ];
  const chosen = options.find(({ value }) => value === colorBy) ?? options[0];
  const wanted = { projectId, ...filters, colorBy: chosen.value };
  const whole = useRead(mapPoints, wanted);
  const isGrouped = whole.data?.features.some(({ properties }) => properties.count > 1);
  const inView = useRead(mapPoints, { ...wanted, bbox }, { skip: !isGrouped || !bbox });

  // What is drawn stays until the next reply, so that the map neither blinks nor loses its place.
  const [drawn, setDrawn] = useState();
  const latest = (isGrouped && bbox && !inView.error ? inView : whole).data;
  if (latest && latest !== drawn?.data)
    setDrawn({ data: latest, legend: wordedLegend(latest, chosen) });
  const points = useMemo(() => drawn?.data.features.map(pointOf), [drawn]);
  const nameOf = useCallback(
    ({ submittedByName, capturedAt, group }) => {
      const label = drawn.legend.find(({ value }) => value === group)?.label;
      const time = formatDateTime(capturedAt, project.timeZone);
      return formatFacts(submittedByName, time, label !== submittedByName && label);
    },
    [drawn, project.timeZone],
  );
  const title =
    chosen.label.length > BUTTON_LETTERS
      ? `${chosen.label.slice(0, BUTTON_LETTERS)}…`
      : chosen.label;
  if (!drawn || whole.error) return <ReadState read={whole} />;

  return (
    <MapView
      {...{ points, nameOf, onOpen }}
      sites={project.sites}
      legend={drawn.legend}
      onMove={(bounds) => setBbox(bounds && bboxOf(bounds).join(','))}
    >
      <Button
        kind='plain'
        compact
        icon='palette'
        label={formatFacts(t('map.colorBy'), title)}
        title={title}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t('map.colorBy')}
          options={options}
          value={chosen.value}
          onChange={setColorBy}
          onClose={() => setChoosing(false)}
        />
      )}
    </MapView>
  );
};

export default ProjectMap;
