import { StyleSheet } from 'react-native';
import { BOUNDS_FOR_TYPE } from '../../../../domain/forms/fieldTypes';
import Inline from '../../../components/Inline';
import BoundInput from './BoundInput';
import FlagInput from './FlagInput';
import Part from './Part';

const BoundsEditor = ({ id, type }) => (
  <Part id={id} part='bounds'>
    <Inline wrap={type === 'date'} style={styles.pair}>
      <BoundInput id={id} name='min' bounds={BOUNDS_FOR_TYPE[type]} />
      <BoundInput id={id} name='max' bounds={BOUNDS_FOR_TYPE[type]} />
    </Inline>
    {type === 'number' && <FlagInput id={id} name='integer' />}
  </Part>
);

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

export default BoundsEditor;
