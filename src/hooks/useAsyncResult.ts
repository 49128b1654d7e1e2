import { useEffect, useState } from 'react';

/** Calls `load` on mount and on `reload`. `result` is undefined meanwhile. `load` must not reject. */
export function useAsyncResult<Result>(load: () => Promise<Result>) {
  const [result, setResult] = useState<Result>();
  const isLoading = result === undefined;

  useEffect(() => {
    if (isLoading) void load().then(setResult);
  }, [isLoading, load]);

  return { result, reload: () => setResult(undefined) };
}
