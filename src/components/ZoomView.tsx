import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme';

import { INITIAL_TRANSFORM, scaleTransform, translateTransform } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

/** Fills its parent. A pinch or a double tap scales its children, and a drag then moves them. */
export function ZoomView({ children }: PropsWithChildren): ReactElement {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(INITIAL_TRANSFORM);
  const isZoomed = useDerivedValue(() => transform.get().scale > 1);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport.get()));
    },
  });
  const pan = usePanGesture({
    // At scale 1, a drag is left to the navigator's back gesture.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(translateTransform(transform.get(), { x: changeX, y: changeY }, viewport.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const target = isZoomed.get()
        ? INITIAL_TRANSFORM
        : scaleTransform(INITIAL_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport.get());
      transform.set(withTiming(target, { duration: MOTION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
