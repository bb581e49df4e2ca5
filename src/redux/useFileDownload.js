import { useCallback } from 'react';
import { shareFile } from '../device/share';
import useAccount from './useAccount';

/** Gives a function that fetches a file as the user, then saves it or opens the share sheet. */
const useFileDownload = () => {
  const account = useAccount();
  return useCallback(
    async ({ url, params, fileName, type }) => {
      const { data } = await account.client.request({ url, params, responseType: 'arraybuffer' });
      await shareFile({ fileName, type, parts: [data] });
    },
    [account],
  );
};

export default useFileDownload;
