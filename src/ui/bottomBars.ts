import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

const useHeights = create<Record<string, number>>(() => ({}));

/** Gives the `onLayout` of a bar at the bottom of the window. Toasts stay above it while it shows. */
export function useBottomBar(shown = true): (event: LayoutChangeEvent) => void {
  const id = useId();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!shown) return;
    useHeights.setState({ [id]: height });
    return () => useHeights.setState(({ [id]: _, ...others }) => others, true);
  }, [id, shown, height]);
  return (event) => setHeight(event.nativeEvent.layout.height);
}

export const useBottomBarHeight = (): number =>
  useHeights((heights) => Math.max(0, ...Object.values(heights)));
