import {useState} from 'react';

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
}

/**
 * Returns the first successful result of `query` and ignores later ones, so that no refetch, such as
 * the one that follows an expired session, replaces a form while it is being edited.
 */
export function useInitialData<Data>({
  currentData,
  error,
  isFetching,
}: Query<Data>): Data | undefined {
  const [initialData, setInitialData] = useState<Data>();
  if (!initialData && currentData && !error && !isFetching) {
    setInitialData(currentData);
  }
  return initialData;
}
