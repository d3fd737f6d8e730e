import { t } from '@flagfall/rules/i18n/translate.js';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../constants/theme.js';
import { useIsDisconnected } from '../context/SessionContext.js';
import { getErrorMessage } from '../format/errors.js';
import { useDataAge } from '../hooks/useDataAge.js';
import { useFailedQueryRetry } from '../services/queryHooks.js';
import { Banner } from './Banner.js';
import { EmptyState } from './EmptyState.js';
import { Text } from './Text.js';

export function Spinner({ isCompact }) {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.amber}
      style={!isCompact && styles.spinner}
    />
  );
}

/** What to show in place of a query that has no data yet. */
export function QueryPlaceholder({ query }) {
  const retryFailedQueries = useFailedQueryRetry();
  if (!query.isError || query.isFetching) return <Spinner />;
  return (
    <EmptyState
      icon={query.error.code === 'no_connection' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('components.loading.failed')}
      message={getErrorMessage(query.error)}
      actionTitle={t('common.retry')}
      onAction={retryFailedQueries}
    />
  );
}

/** Stands in for a part of a screen whose query has failed without data. */
export function LoadFailureBanner({ query, message }) {
  const retryFailedQueries = useFailedQueryRetry();
  if (!query.isLoadingError || query.isFetching) return null;
  return <Banner message={message} actionTitle={t('common.retry')} onAction={retryFailedQueries} />;
}

/** Says how old the data of `query` is, while it cannot be refreshed. */
export function DataAge({ query, ...props }) {
  const dataAge = useDataAge(query);
  return (
    dataAge && (
      <Text variant="caption" color="amber" {...props}>
        {dataAge}
      </Text>
    )
  );
}

/** Warns that the data shown is old, unless the connection banner already explains it. */
export function RefreshFailureBanner({ query }) {
  const isDisconnected = useIsDisconnected();
  const retryFailedQueries = useFailedQueryRetry();
  if (!query.isRefetchError || query.isFetching || isDisconnected) return null;
  return (
    <Banner
      message={t('components.loading.outOfDate')}
      actionTitle={t('common.retry')}
      onAction={retryFailedQueries}
    />
  );
}

/** Renders `children(data)`, or the query's loading or error state. */
export function QueryState({ query, showsAge = true, children }) {
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <>
      <RefreshFailureBanner query={query} />
      {showsAge && <DataAge query={query} />}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 32 },
});
