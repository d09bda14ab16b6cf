import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';
import {useRules} from '../../hooks/useRules';
import {useRole} from '../../hooks/useSession';

export default function FeedEmptyState({filter, onClearFilter}) {
  const {t} = useTranslation('feed');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const rules = useRules();

  if (filter !== 'all') {
    return (
      <EmptyState
        illustration={filter === 'closing_soon' ? 'calendar' : 'feed'}
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`)}
        actionLabel={t('empty.showAll')}
        onAction={onClearFilter}
      />
    );
  }
  const needsFirstRule = canEdit && rules.isSuccess && rules.items.length === 0;
  return (
    <EmptyState
      illustration="feed"
      title={t('empty.all.title')}
      message={t(needsFirstRule ? 'empty.all.noRule' : 'empty.all.message')}
      actionLabel={t('empty.all.action')}
      actionIcon="options-outline"
      onAction={() =>
        navigation.navigate(needsFirstRule ? 'RuleForm' : 'Rules')
      }
    />
  );
}
