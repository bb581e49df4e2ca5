import Text from '../Text';

/** What is wrong with an answer, if anything, for inputs that have no outline to carry it. */
const ProblemLine = ({ text }) =>
  text ? (
    <Text variant='small' color='error' role='alert'>
      {text}
    </Text>
  ) : null;

export default ProblemLine;
