import { serverConfig } from '../../api/map';
import useRead from '../../redux/useRead';

/** The Google Maps key, null when there is none, or undefined until the server has said. */
const useMapsKey = () => useRead(serverConfig).data?.googleMapsApiKey;

export default useMapsKey;
