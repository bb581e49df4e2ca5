import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import RichText from './RichText';

/** Longer help for the question called `name`, behind a tap. */
const Guidance = ({ spans, name }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('fill.guidanceFor', { label: name })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.button}
      >
        <Icon name='help-outline' size={20} color={colors.muted} />
        <Text variant='small' color='muted'>
          {t('fill.guidance')}
        </Text>
        <Icon name={open ? 'expand-less' : 'expand-more'} size={20} color={colors.muted} />
      </Touchable>
      {open && (
        <Card style={styles.card}>
          <RichText spans={spans} variant='small' />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  card: { marginBottom: space.sm, padding: space.md },
});

export default Guidance;
