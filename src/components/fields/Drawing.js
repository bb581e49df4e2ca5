import { useImperativeHandle, useRef } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { storePicture } from '../../device/camera';
import { colors, pen } from '../../themes';

/** Shows `strokes`, the data of an SVG path. Its `store()` keeps them as a photo, as `storePhoto` does. */
const Drawing = ({ ref, strokes }) => {
  const svg = useRef();
  useImperativeHandle(ref, () => ({
    store: async () => {
      const png = await new Promise((resolve) => {
        svg.current.toDataURL(resolve);
      });
      return storePicture(`data:image/png;base64,${png.replace(/\s/g, '')}`);
    },
  }));
  // JPEG has no transparency, and would turn it black.
  return (
    <Svg ref={svg} width='100%' height='100%'>
      <Rect width='100%' height='100%' fill={colors.page} />
      <Path d={strokes} {...pen} />
    </Svg>
  );
};

export default Drawing;
