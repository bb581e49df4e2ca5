import { useMemo, useState } from 'react';
import { mapPoints } from '../../api/map';
import { bboxOf } from '../../components/map/bounds';
import LazyPointMap from '../../components/map/LazyPointMap';
import ReadState from '../../components/ReadState';
import useProject from '../../hooks/useProject';
import useRead from '../../redux/useRead';

const pointOf = ({ properties, geometry: { coordinates } }) => ({
  ...properties,
  lng: coordinates[0],
  lat: coordinates[1],
});

/** The map of a project. Where the server has grouped points, the part in view is read again. */
const ProjectMap = ({ filters, ...map }) => {
  const { project, projectId } = useProject();
  const [bbox, setBbox] = useState();
  const whole = useRead(mapPoints, { projectId, ...filters });
  const isGrouped = whole.data?.features.some(({ properties }) => properties.count > 1);
  const inView = useRead(mapPoints, { projectId, ...filters, bbox }, { skip: !isGrouped || !bbox });
  const features = (inView.data ?? whole.data)?.features;
  const points = useMemo(() => features?.map(pointOf), [features]);

  return (
    <ReadState read={whole}>
      {() => (
        <LazyPointMap
          points={points}
          sites={project.sites}
          onMove={(bounds) => setBbox(bboxOf(bounds).join(','))}
          {...map}
        />
      )}
    </ReadState>
  );
};

export default ProjectMap;
