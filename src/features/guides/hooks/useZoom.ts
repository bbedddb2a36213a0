import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 4;

interface Zoom {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomBy: (factor: number) => void;
}

/** Pinch and pan for a view that fills the window. Its edges never move inside the window's. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function applyChange(factor: number, changeX: number, changeY: number): void {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * factor, 1, MAX_SCALE);
    const growth = scale / previous.scale;
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x * growth + changeX, -maxX, maxX),
      y: clamp(previous.y * growth + changeY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => applyChange(scaleChange, 0, 0)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => applyChange(1, changeX, changeY)),
  );
  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture, zoomStyle, zoomBy: (factor) => applyChange(factor, 0, 0) };
}
