import { useDispatch } from 'react-redux';
import { reads } from './reads';
import useQueryArg from './useQueryArg';

/** A function that starts a read which the next screen will need, as when a finger comes down. */
const useReadAhead = (read, arg) => {
  const dispatch = useDispatch();
  const query = useQueryArg(read, arg);
  // Once unsubscribed, a result that no screen takes up is dropped after a minute.
  return () => dispatch(reads.endpoints.fresh.initiate(query)).unsubscribe();
};

export default useReadAhead;
