import { useLayoutEffect, useRef } from 'react';

/** Gives the ref of a multiline box that is as high as its `text`, within its style's bounds. */
export function useGrowingBox(text) {
  const ref = useRef();
  useLayoutEffect(() => {
    const box = ref.current;
    // Its scroll height is never less than its height, so it could not shrink otherwise.
    box.style.height = '0';
    const borders = box.offsetHeight - box.clientHeight;
    box.style.height = `${box.scrollHeight + borders}px`;
  }, [text]);
  return ref;
}
