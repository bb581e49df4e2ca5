import { valueOf } from '../../../../domain/registers/register';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { toastError } from '../../../components/toast';
import useProject from '../../../hooks/useProject';
import { formatDateTime, formatFacts } from '../../../i18n/format';
import { propertyTitle, valueText, words } from '../wording';
import useEntryEdit from './useEntryEdit';

const quoted = (value) =>
  value ? words('flags.quoted', { value: valueText(value) }) : words('flags.blank');

const Option = ({ title, choose }) => (
  <Button kind='outlined' compact title={title} onPress={() => choose().catch(toastError)} />
);

/** Every value that was given for one property unseen by the others, each one tap from being kept. */
const Conflict = ({ property, entry, onKeep }) => {
  const { timeZone } = useProject().project;
  const sides = entry.flags
    .filter((flag) => flag.property === property)
    .flatMap(({ kept, other }) => [kept, other]);
  const present = valueOf(entry, property);
  const values = [...new Set([present, ...sides.map(({ value }) => value)])];
  const timeOf = (value) => sides.filter((side) => side.value === value).pop()?.atMs;
  return (
    <Notice tone='warning' text={words('flags.conflict', { property: propertyTitle(property) })}>
      {values.map((value) => (
        <Inline key={value} wrap>
          <Option
            title={words('flags.keepValue', { value: quoted(value) })}
            choose={() => onKeep(value)}
          />
          <Text variant='small'>
            {formatFacts(
              value === present && words('flags.inUse'),
              timeOf(value) && formatDateTime(timeOf(value), timeZone),
            )}
          </Text>
        </Inline>
      ))}
    </Notice>
  );
};

/** What an officer has to settle about an entry. */
const Flags = ({ register, entry }) => {
  const edit = useEntryEdit(register, entry);
  const disputed = new Set(entry.flags.flatMap(({ property }) => property ?? []));
  return (
    <>
      {entry.flags.some(({ code }) => code === 'orphan') && (
        <Notice tone='warning' text={words('flags.orphan')}>
          <Inline wrap>
            <Option title={words('flags.keepEntry')} choose={edit.keep} />
            <Option title={words('actions.archive')} choose={() => edit.setArchived(true)} />
          </Inline>
        </Notice>
      )}
      {[...disputed].map((property) => (
        <Conflict
          key={property}
          {...{ property, entry }}
          onKeep={(value) => edit.set({ [property]: value })}
        />
      ))}
    </>
  );
};

export default Flags;
