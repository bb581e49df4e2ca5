import Button from './Button';
import Inline from './Inline';

/** The things that ambiguous typing may mean, each one tap away. */
const Readings = ({ values, show, onChoose }) => (
  <Inline wrap>
    {values.map((value) => (
      <Button
        key={value}
        kind='tinted'
        compact
        title={show(value)}
        onPress={() => onChoose(value)}
      />
    ))}
  </Inline>
);

export default Readings;
