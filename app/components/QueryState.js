import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../constants/theme.js';
import { useIsDisconnected } from '../context/SessionContext.js';
import { getErrorMessage } from '../format/errors.js';
import { Banner } from './Banner.js';
import { EmptyState } from './EmptyState.js';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.amber}
      style={styles.spinner}
    />
  );
}

/** What to show in place of a query that has no data yet. */
export function QueryPlaceholder({ query }) {
  if (!query.isError || query.isFetching) return <Spinner />;
  return (
    <EmptyState
      icon={query.error.code === 'no_connection' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="We couldn’t load this"
      message={getErrorMessage(query.error)}
      actionTitle="Retry"
      onAction={query.refetch}
    />
  );
}

/** Warns that the data shown is old, unless the connection banner already explains it. */
export function RefreshFailureBanner({ query }) {
  const isDisconnected = useIsDisconnected();
  if (!query.isRefetchError || query.isFetching || isDisconnected) return null;
  return <Banner message="This may be out of date." actionTitle="Retry" onAction={query.refetch} />;
}

/** Renders `children(data)`, or the query's loading or error state. */
export function QueryState({ query, children }) {
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <>
      <RefreshFailureBanner query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 32 },
});
