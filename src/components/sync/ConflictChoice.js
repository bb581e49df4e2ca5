import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import Button from '../Button';
import { confirm } from '../confirm';
import ErrorNotice from '../ErrorNotice';
import Inline from '../Inline';
import ConflictValues from './ConflictValues';

const confirmLoss = (choice) =>
  confirm({
    title: t(`sync.${choice}Question`),
    message: t(`sync.${choice}Loses`),
    action: t(`sync.${choice}`),
  });

/**
 * The two ways out of an edit that someone else's overtook. An edit of a few values shows both
 * sides. A whole document cannot, so there the user is asked before either side is lost.
 */
const ConflictChoice = ({ item, onTakeTheirs }) => {
  const { queue } = useAccount();
  const { run, error } = useAttempt(async (choice) => {
    if (item.document && !(await confirmLoss(choice))) return;
    if (choice === 'keepMine') await queue.keepMine(item.id);
    else {
      const serverCopy = await queue.takeTheirs(item.id);
      onTakeTheirs?.(serverCopy);
    }
  });
  return (
    <>
      {item.refusal.conflicts && <ConflictValues item={item} />}
      <Inline wrap>
        {['keepMine', 'takeTheirs'].map((choice) => (
          <Button
            key={choice}
            kind='outlined'
            compact
            title={t(`sync.${choice}`)}
            onPress={() => run(choice)}
          />
        ))}
      </Inline>
      <ErrorNotice error={error} />
    </>
  );
};

export default ConflictChoice;
