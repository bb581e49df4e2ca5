import Bar from 'react-native-progress/Bar';
import { colors } from '../themes';

/** `percent` runs from 0 to 100; `label` says what it measures. */
const ProgressBar = ({ percent, label, color = colors.good, track = colors.divider, style }) => (
  <Bar
    progress={percent / 100}
    animated={false}
    width={null}
    height={8}
    borderWidth={0}
    color={color}
    unfilledColor={track}
    style={style}
    role='progressbar'
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
  />
);

export default ProgressBar;
