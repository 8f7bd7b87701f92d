import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that keeps its identity and calls the `callback` of the latest render. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
