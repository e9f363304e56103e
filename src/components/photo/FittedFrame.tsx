import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../utils/format/photoLayout';

interface Props {
  shape: Size;
  children: (frame: Size) => ReactNode;
}

/** Takes the column's spare room, and centres in it the largest frame of the given shape. */
export function FittedFrame({ shape, children }: Props): ReactElement {
  const [room, setRoom] = useState<Size>();
  const scale = room ? Math.min(room.width / shape.width, room.height / shape.height) : 0;
  return (
    <View
      style={[styles.room, room && { maxHeight: (room.width * shape.height) / shape.width }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={styles.centre}>
        {scale > 0 && children({ width: shape.width * scale, height: shape.height * scale })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 180 },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
