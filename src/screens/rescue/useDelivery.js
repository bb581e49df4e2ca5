import { useState } from 'react';
import { isRefusal } from '../../api/ApiError';
import useAttempt from '../../hooks/useAttempt';
import useAccount from '../../redux/useAccount';
import { deliveryOf } from '../../services/rescueFile';

/**
 * Delivers records of a rescue file, one request each and in order. `outcomes` holds `{ state }`,
 * and a refusal's `error`, by record. A lost connection stops the run, which can be started again.
 */
const useDelivery = (file) => {
  const account = useAccount();
  const [outcomes, setOutcomes] = useState(new Map());
  const attempt = useAttempt(async (records, options) => {
    for (const record of records) {
      const outcome = await account.client.request(deliveryOf(file, record, options)).then(
        ({ data }) => ({ state: data.repeated ? 'repeated' : 'delivered' }),
        (error) => (isRefusal(error) ? { state: 'refused', error } : Promise.reject(error)),
      );
      setOutcomes((before) => new Map(before).set(record, outcome));
    }
  });
  return { ...attempt, outcomes };
};

export default useDelivery;
