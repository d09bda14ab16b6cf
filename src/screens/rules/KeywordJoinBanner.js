import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {formatCount} from '../../utils/numbers';

export default function KeywordJoinBanner({preview, onJoin}) {
  const {t} = useTranslation('rules');
  const join = preview.keyword_join;
  const computeCountIncrease = name => join[name] - preview[name];
  const countName =
    computeCountIncrease('feed_count') > computeCountIncrease('alert_count')
      ? 'feed_count'
      : 'alert_count';
  return (
    <Banner
      tone="warning"
      icon="bulb-outline"
      title={t('join.title')}
      message={t(`join.${countName}`, {
        current: formatCount(preview[countName]),
        joined: formatCount(join[countName]),
      })}
      actionLabel={t('join.action')}
      onAction={onJoin}
    />
  );
}
