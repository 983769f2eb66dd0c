import { useState, type PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLUMNS, PhotoCell } from '@/components/photos/PhotoGrid';
import { motion } from '@/constants/theme';
import { haptics } from '@/services/haptics';

export interface MovableProps extends PropsWithChildren {
  index: number;
  onMove: (from: number, to: number) => void;
}

/** A cell of the grid that lifts when it is held, and takes the place it is dropped on. */
export function Movable({ index, onMove, children }: MovableProps) {
  const [offset] = useState(() => new Animated.ValueXY());
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [held, setHeld] = useState(false);

  const drag = Gesture.Pan()
    .withTestId(`photo-${index}`)
    .runOnJS(true)
    .activateAfterLongPress(motion.normal)
    .onStart(() => {
      haptics.impact();
      setHeld(true);
    })
    .onUpdate(({ translationX: x, translationY: y }) => offset.setValue({ x, y }))
    .onEnd(({ translationX, translationY }, dropped) => {
      const columns = Math.round(translationX / size.width);
      const rows = Math.round(translationY / size.height);
      if (dropped) onMove(index, index + columns + rows * COLUMNS);
      offset.setValue({ x: 0, y: 0 });
      setHeld(false);
    });

  const transform = [...offset.getTranslateTransform(), { scale: held ? 1.06 : 1 }];
  return (
    <PhotoCell
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={{ transform, zIndex: held ? 1 : 0 }}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </PhotoCell>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
