import { useDispatch, useSelector } from 'react-redux';
import { syncSheetClosed } from '../../redux/syncSheet';
import useAccount from '../../redux/useAccount';
import SyncSheet from './SyncSheet';

/** Shows the sync sheet over whichever page is in view. */
const SyncSheetHost = () => {
  const dispatch = useDispatch();
  const account = useAccount();
  const isOpen = useSelector(({ syncSheet }) => syncSheet);
  return account && isOpen ? <SyncSheet onClose={() => dispatch(syncSheetClosed())} /> : null;
};

export default SyncSheetHost;
