import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner, OfflineBanner} from '../../components';
import {useMoveConflicts} from '../../hooks/useMoveConflicts';
import {useUserMutations} from '../../offline/mutationQueue';
import {formatRelativeTime} from '../../utils/dates';

/** Reports the connection, the changes that wait for it and those that were refused or lost. */
export default function SyncBanners({query}) {
  const {t} = useTranslation('board');
  const navigation = useNavigation();
  const entries = useUserMutations();
  const refusedCount = entries.filter(entry => entry.error).length;
  const pendingCount = entries.length - refusedCount;
  const reviewCount = refusedCount + useMoveConflicts().length;
  const pendingSentences = [
    t('unsent.offline', {count: pendingCount}),
    query.dataUpdatedAt &&
      t('common:offline.updatedAt', {
        time: formatRelativeTime(query.dataUpdatedAt),
      }),
  ];

  return (
    <>
      <OfflineBanner
        query={query}
        message={
          pendingCount > 0
            ? pendingSentences.filter(Boolean).join(' ')
            : undefined
        }
      />
      {reviewCount > 0 && (
        <Banner
          isStrip
          tone="error"
          message={t('unsent.refusedCount', {count: reviewCount})}
          actionLabel={t('unsent.review')}
          onAction={() =>
            navigation.navigate('UnsentChanges', undefined, {pop: true})
          }
        />
      )}
    </>
  );
}
