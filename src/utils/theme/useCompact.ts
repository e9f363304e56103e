import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** A narrow phone, or text enlarged so far that a wide one holds as little. */
export function useCompact(roomyWidth = ROOMY_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < roomyWidth;
}
