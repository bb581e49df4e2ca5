import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { toBase64 } from '../api/base64';
import { reads } from './reads';
import useAccount from './useAccount';

/**
 * The `source` for an Image that needs the user's token: undefined while it loads, and null if it
 * cannot be had. An Image cannot send a token in a browser, nor refresh one anywhere.
 */
const useAuthorizedImage = (url) => {
  const account = useAccount();
  const query = useMemo(() => {
    if (!url || !account) return skipToken;
    const fetch = async () => {
      const { data, headers } = await account.client.request({ url, responseType: 'arraybuffer' });
      return { uri: `data:${headers['content-type']};base64,${toBase64(data)}` };
    };
    return { key: `${account.owner} ${url}`, fetch };
  }, [account, url]);
  const { currentData, isError } = reads.useImageQuery(query);
  return isError ? null : currentData;
};

export default useAuthorizedImage;
