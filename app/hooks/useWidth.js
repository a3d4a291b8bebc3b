import { useState } from 'react';

/** A view's width, and its `onLayout`. A browser reports 0 behind another screen. */
export default function useWidth(initial) {
  const [width, setWidth] = useState(initial);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
