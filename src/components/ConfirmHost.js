import { useEffect, useId, useSyncExternalStore } from 'react';
import { t } from '../i18n';
import Button from './Button';
import { confirmations } from './confirm';
import SheetFrame from './SheetFrame';
import Text from './Text';

/** Shows the open question. Every sheet has a host, since iOS stacks modals only when nested. */
const ConfirmHost = () => {
  const id = useId();
  useEffect(() => confirmations.addHost(id), [id]);
  const question = useSyncExternalStore(confirmations.subscribe, () => {
    const { question: open, hosts } = confirmations.read();
    return hosts.at(-1) === id ? open : null;
  });
  if (!question) return null;

  const { title, message, action, cancel = t('common.cancel'), answer } = question;
  return (
    <SheetFrame
      title={title}
      onClose={() => answer(false)}
      scroll={Boolean(message)}
      footer={
        <>
          <Button title={action} onPress={() => answer(true)} />
          <Button kind='outlined' title={cancel} onPress={() => answer(false)} />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
    </SheetFrame>
  );
};

export default ConfirmHost;
