import { useEffect, useRef, useState } from 'react';
import { largeDownload } from '../../device/largeDownload';
import useAccount from '../../redux/useAccount';

/**
 * Fetches a file of any size as the user, then saves it or opens the share sheet. `start` resolves to
 * false if it was stopped, as it is on leaving the screen. `loaded` counts its bytes meanwhile.
 */
const useLargeDownload = () => {
  const account = useAccount();
  const [loaded, setLoaded] = useState(0);
  const running = useRef();
  const stop = () => running.current?.abort();
  useEffect(() => stop, []);

  const start = async ({ url, params, fileName, type }) => {
    const controller = new AbortController();
    running.current = controller;
    setLoaded(0);
    // The client's own signal and listener watch for a stall.
    const adapter = (config) => {
      config.signal.addEventListener('abort', () => controller.abort());
      const onDownloadProgress = (progress) => {
        config.onDownloadProgress(progress);
        setLoaded(progress.loaded);
      };
      return largeDownload({ ...config, signal: controller.signal, onDownloadProgress }, fileName);
    };
    const reply = await account.client.request({ url, params, adapter }).catch((error) => {
      if (!controller.signal.aborted || error.code === 'timedOut') throw error;
    });
    if (controller.signal.aborted) return false;
    await reply.data.share(type);
    return true;
  };
  return { start, stop, loaded };
};

export default useLargeDownload;
