import { useEffect, useState } from 'react';
import useMapsKey from './useMapsKey';

const TILE_PATIENCE_MS = 10_000;

/**
 * Whether Google's map can be shown. Google Maps reports no failure of its tiles, so a map that is
 * `mounted` and has drawn none in time counts as failed. `mapProps` are for PointMap.
 */
const useMapState = (mounted) => {
  const apiKey = useMapsKey();
  const [tiles, setTiles] = useState('awaited');
  const waiting = mounted && Boolean(apiKey) && tiles === 'awaited';

  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setTiles('failed'), TILE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  const [events] = useState({
    onLoaded: () => setTiles('drawn'),
    onFailed: () => setTiles('failed'),
  });
  return {
    hasFailed: tiles === 'failed',
    isAvailable: Boolean(apiKey) && tiles !== 'failed',
    retry: () => setTiles('awaited'),
    mapProps: { apiKey, ...events },
  };
};

export default useMapState;
