import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { phone } from '../phone';

export const PROVIDER_GOOGLE = 'google';

const regionAround = (coordinates) => {
  const span = (axis) => {
    const values = coordinates.map((coordinate) => coordinate[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { [axis]: (least + most) / 2, [`${axis}Delta`]: Math.max((most - least) * 1.5, 0.0005) };
  };
  return { ...span('latitude'), ...span('longitude') };
};

/** Like Google's view, it crashes with no key, and reports loading only when tiles arrive. */
const MapView = ({ ref, children, onMapLoaded, onRegionChangeComplete }) => {
  if (!phone.config.GOOGLE_MAPS_API_KEY) throw new Error('API key not found');
  const moved = useRef();
  useEffect(() => {
    moved.current = onRegionChangeComplete;
  });
  const [view] = useState(() => ({
    fitToCoordinates: (coordinates) => moved.current(regionAround(coordinates), {}),
  }));
  useImperativeHandle(ref, () => view);
  useEffect(() => {
    if (phone.online) onMapLoaded?.();
  }, [onMapLoaded]);
  return <View>{children}</View>;
};

export const Marker = ({ accessibilityLabel, onPress, children }) => (
  <Pressable role='button' accessibilityLabel={accessibilityLabel} onPress={onPress}>
    {children}
  </Pressable>
);

export const Polyline = () => null;

export default MapView;
