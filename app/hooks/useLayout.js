import { useWindowDimensions } from 'react-native';

export const DRAWER_WIDTH = 264;
const WIDE_FROM = 700;
// The drawer stays open only where it leaves a list and a detail enough room beside it.
const PERMANENT_DRAWER_FROM = 1100;

export default function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= WIDE_FROM,
    isShort: height / fontScale < 520,
    hasPermanentDrawer: width >= PERMANENT_DRAWER_FROM,
  };
}
