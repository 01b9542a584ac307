import { useWindowDimensions } from 'react-native';

export interface WindowClass {
  /** There is room for the plate beside the details. */
  isWide: boolean;
  /** Few lines of text fit vertically, so only the plate should stay pinned. */
  isShort: boolean;
  /** Few characters fit on a line, so rows should drop their decoration. */
  isNarrow: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= 900 || width > height * 1.4,
    isShort: height / fontScale < 660,
    isNarrow: width / fontScale < 375,
  };
}
