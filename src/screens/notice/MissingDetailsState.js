import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenScroll} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';

/** Explains why the notice has no items, or no files. */
export default function MissingDetailsState({
  notice,
  section,
  illustration,
  onRefresh,
}) {
  const {t} = useTranslation('notice');
  const reason = notice.item_count === null ? 'pending' : 'absent';
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <EmptyState
        illustration={illustration}
        title={t(`${section}.${reason}`)}
        message={t(`missingDetails.${reason}`)}
        actionLabel={notice.source_url && t('source.open')}
        actionIcon="open-outline"
        onAction={() => openWebPage(notice.source_url)}
      />
    </ScreenScroll>
  );
}
