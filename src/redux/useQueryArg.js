import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { keyOf } from '../services/reader';
import useAccount from './useAccount';

/** The argument that the endpoints in reads.js take for a declared read. */
const useQueryArg = (read, arg, skip) => {
  const account = useAccount();
  const argText = JSON.stringify(arg);
  return useMemo(() => {
    if (skip || !account) return skipToken;
    const given = JSON.parse(argText);
    return {
      key: `${account.owner} ${keyOf(read, given)}`,
      name: read.name,
      permanent: read.permanent,
      arg: given,
      stored: () => account.reader.stored(read, given),
      fetch: (cursor) => account.reader.fetch(read, given, { cursor }),
    };
  }, [account, read, argText, skip]);
};

export default useQueryArg;
