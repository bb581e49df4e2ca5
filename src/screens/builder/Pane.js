import { ScrollView, StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import { space, widths } from '../../themes';

/** A scrolling column in the place of the outline. `back` has a button's props; `menu` ends the title's line. */
const Pane = ({ title, back, menu, children }) => (
  <ScrollView
    role='region'
    aria-label={title}
    keyboardShouldPersistTaps='handled'
    style={styles.pane}
    contentContainerStyle={styles.column}
  >
    <Inline gap='xs'>
      {back && <IconButton icon='arrow-back' {...back} />}
      <Text variant='title' role='heading' aria-level={2} style={styles.pane}>
        {title}
      </Text>
      {menu}
    </Inline>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  pane: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: widths.list,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
});

export default Pane;
