import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ListDivider from '../../components/ListDivider';
import { t } from '../../i18n';

/** A titled run of rows, cut to `room` until all are asked for. With no items it draws nothing. */
const WorkSection = ({ title, items, room = 3, renderRow }) => {
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  // The button would take the place of one more row.
  const isCut = !showsAll && items.length > room + 1;
  return (
    <View role='group' aria-label={title}>
      <ListDivider title={title} />
      {(isCut ? items.slice(0, room) : items).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {isCut && (
        <Button
          kind='plain'
          icon='expand-more'
          title={t('home.showAll', { total: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
};

export default WorkSection;
