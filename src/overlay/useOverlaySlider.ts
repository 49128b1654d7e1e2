import { useRuntime } from '../hooks/useRuntime';
import { type SliderOptions, useSlider } from '../hooks/useSlider';

/** An overlay bar moves by the drag's distance only: a stray touch never jumps to a loud level. */
export function useOverlaySlider(options: Omit<SliderOptions, 'travelInset' | 'onTouchChange'>) {
  const { popover } = useRuntime();
  return useSlider({
    ...options,
    travelInset: null,
    onTouchChange: (isTouching) => (isTouching ? popover.beginTouch() : popover.endTouch()),
  });
}
