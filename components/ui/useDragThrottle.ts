import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';

const DRAG_INTERVAL_MS = 30;

/** Limits a memoized `callback` to one call per interval. The last call always runs. */
export function useDragThrottle<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): ReturnType<typeof debounce<typeof callback>> {
  // Without maxWait a steady drag would never reach the callback.
  const throttledCallback = useMemo(
    () => debounce(callback, DRAG_INTERVAL_MS, { leading: true, maxWait: DRAG_INTERVAL_MS }),
    [callback],
  );
  useEffect(() => throttledCallback.cancel, [throttledCallback]);
  return throttledCallback;
}
