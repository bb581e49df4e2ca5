import { useState } from 'react';
import { View } from 'react-native';
import { colors, type } from '../../../themes';

const theme = {
  background: colors.page,
  plotBackground: colors.page,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.ink,
  mutedText: colors.muted,
  series: [colors.muted],
  // Without a family, a browser draws the labels in its serif font.
  typography: { fontFamily: 'sans-serif', axisLabelSize: type.caption.fontSize },
};

/** Draws a `Chart`, which needs its size in pixels, across the width that it is given. */
const ChartFrame = ({ Chart, height, ...chart }) => {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <Chart {...{ width, height, theme }} {...chart} />}
    </View>
  );
};

export default ChartFrame;
