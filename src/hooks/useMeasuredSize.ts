import { useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Size } from '../domain/geometry';

/** Spread `viewProps` on a view. Its size is known before the first paint, and follows changes. */
export function useMeasuredSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function measure() {
    const { offsetWidth: width = 0, offsetHeight: height = 0 } = ref.current ?? {};
    // A screen under another one measures 0; it keeps its last size.
    if (width === 0) return;
    setSize((last) => (last.width === width && last.height === height ? last : { width, height }));
  }
  useLayoutEffect(measure, []);

  return { size, viewProps: { ref, onLayout: measure } };
}
