import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import Button from '../Button';
import { confirm } from '../confirm';
import ErrorNotice from '../ErrorNotice';
import Inline from '../Inline';

/** The two ways out of a save that someone else's overtook. Each loses edits, so each asks first. */
const ConflictChoice = ({ item, onTakeTheirs }) => {
  const { queue, refreshReads } = useAccount();
  const { run, error } = useAttempt(async (choice) => {
    const action = t(`sync.${choice}`);
    if (
      !(await confirm({
        title: t(`sync.${choice}Question`),
        message: t(`sync.${choice}Loses`),
        action,
      }))
    )
      return;
    if (choice === 'keepMine') await queue.keepMine(item.id);
    else {
      const serverCopy = await queue.takeTheirs(item.id);
      refreshReads(item.refreshes);
      onTakeTheirs?.(serverCopy);
    }
  });
  return (
    <>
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
