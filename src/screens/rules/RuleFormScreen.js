import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  ListSkeleton,
  PremiumGate,
  QueryView,
  Screen,
} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useRules} from '../../hooks/useRules';
import RuleForm from './RuleForm';
import SavedSearchForm from './SavedSearchForm';

function BlockedScreen({children}) {
  const {t} = useTranslation('rules');
  return (
    <Screen>
      <Header hasBack title={t('title')} />
      {children}
    </Screen>
  );
}

function LoadedScreen({
  rules,
  isFetching,
  params: {ruleId, initialValues, isFirstRun} = {},
}) {
  const {t} = useTranslation('rules');
  const {entitlement, isPremium, isLoading} = useEntitlement();
  // Saving or deleting changes the list while the form is still closing.
  const [initialRules] = useState(rules);
  const rule = [...rules, ...initialRules].find(({id}) => id === ruleId);

  if (ruleId && !rule) {
    return (
      <BlockedScreen>
        {isFetching ? (
          <ListSkeleton />
        ) : (
          <EmptyState illustration="rules" title={t('errors.rule_not_found')} />
        )}
      </BlockedScreen>
    );
  }
  const needsPremium = !rule && initialRules.length > 0;
  // The gate must not replace a form in which the user has started to type.
  if (needsPremium && isLoading) {
    return (
      <BlockedScreen>
        <ListSkeleton />
      </BlockedScreen>
    );
  }
  if (needsPremium && entitlement && !isPremium) {
    return (
      <BlockedScreen>
        <PremiumGate feature="rules" />
      </BlockedScreen>
    );
  }
  if (rule?.search) {
    return <SavedSearchForm rule={rule} />;
  }
  return <RuleForm rule={rule ?? initialValues} isFirstRun={isFirstRun} />;
}

export default function RuleFormScreen({route}) {
  const query = useRules();
  if (query.data || route.params?.isFirstRun) {
    return (
      <LoadedScreen
        rules={query.items}
        isFetching={query.isFetching}
        params={route.params}
      />
    );
  }
  return (
    <BlockedScreen>
      <QueryView query={query} />
    </BlockedScreen>
  );
}
