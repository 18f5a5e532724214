import { useCallback, useEffect, useRef, useState } from 'react';

/** Awaits one promise at a time, and drops its result after a cancel or unmount. */
export const useCancellableTask = () => {
  const [isRunning, setIsRunning] = useState(false);
  const activeTaskRef = useRef<Promise<unknown> | null>(null);

  const cancelTask = useCallback(() => {
    activeTaskRef.current = null;
    setIsRunning(false);
  }, []);

  useEffect(() => cancelTask, [cancelTask]);

  /** `task` must not reject. */
  const runTask = async <Result>(
    task: Promise<Result>,
    onResult: (result: Result) => void,
  ): Promise<void> => {
    activeTaskRef.current = task;
    setIsRunning(true);
    const result = await task;
    if (activeTaskRef.current !== task) return;
    setIsRunning(false);
    onResult(result);
  };

  return { isRunning, runTask, cancelTask };
};
