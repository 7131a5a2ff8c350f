import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fits the image to its frame. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  /** The pan position, from -1 to 1 of the distance by which the zoomed image overflows. */
  const pan = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const panGesture = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflowRatio = (scale.get() - 1) / 2;
    if (overflowRatio === 0) return;
    pan.set({
      x: clamp(pan.get().x + changeX / (frame.get().width * overflowRatio), -1, 1),
      y: clamp(pan.get().y + changeY / (frame.get().height * overflowRatio), -1, 1),
    });
  });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: pan.get().x * frame.get().width * overflowRatio },
        { translateY: pan.get().y * frame.get().height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
