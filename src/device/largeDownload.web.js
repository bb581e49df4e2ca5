import axios from 'axios';
import { shareFile } from './share';

/**
 * An axios adapter for a file too large to hold in memory: the browser keeps a Blob on disk if it
 * must. The reply's data is `{ share(type) }`, or else the server's refusal.
 */
export const largeDownload = async (config, fileName) => {
  const reply = await axios.getAdapter('xhr')({ ...config, responseType: 'blob' });
  const share = (type) => shareFile({ fileName, type, parts: [reply.data] });
  return { ...reply, data: reply.status < 300 ? { share } : await reply.data.text() };
};
