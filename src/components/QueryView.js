import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/** Renders `children(data)`, or the state that explains the absence of data. */
export default function QueryView({
  query,
  skeleton = <ListSkeleton />,
  isEmpty,
  empty,
  children,
}) {
  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? empty : children(query.data);
  }
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
