import { lazy, Suspense } from 'react';
import Loading from '../Loading';

const PointMap = lazy(() => import('./PointMap'));

/** PointMap, whose libraries load only where there is a key to use them with. */
const LazyPointMap = (props) => (
  <Suspense fallback={<Loading />}>
    <PointMap {...props} />
  </Suspense>
);

export default LazyPointMap;
