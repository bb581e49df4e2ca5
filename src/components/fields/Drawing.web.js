import { useImperativeHandle, useRef } from 'react';
import { storePicture } from '../../device/camera';
import { pen } from '../../themes';

/** Pixels to a point, so that the line stays smooth when it is enlarged. */
const SCALE = 2;

/** Shows `strokes`, the data of an SVG path. Its `store()` keeps them as a photo, as `storePhoto` does. */
const Drawing = ({ ref, strokes }) => {
  const svg = useRef();
  useImperativeHandle(ref, () => ({
    store: () => {
      const { width, height } = svg.current.getBoundingClientRect();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: width * SCALE, height: height * SCALE });
      const context = Object.assign(canvas.getContext('2d'), {
        strokeStyle: pen.stroke,
        lineWidth: pen.strokeWidth,
        lineCap: pen.strokeLinecap,
        lineJoin: pen.strokeLinejoin,
      });
      context.scale(SCALE, SCALE);
      context.stroke(new Path2D(strokes));
      return storePicture(canvas);
    },
  }));
  return (
    <svg ref={svg} width='100%' height='100%'>
      <path d={strokes} {...pen} />
    </svg>
  );
};

export default Drawing;
