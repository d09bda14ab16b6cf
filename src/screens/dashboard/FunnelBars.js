import {useTranslation} from 'react-i18next';
import {joinParts} from '../../utils/text';
import BarCard from './BarCard';

// Matches have no cards to open.
const STEPS = [
  {key: 'matched', color: 'secondary'},
  {key: 'pursued', color: 'secondary', figure: 'funnel_pursued'},
  {key: 'submitted', color: 'secondary', figure: 'funnel_submitted'},
  {key: 'won', color: 'success', figure: 'awarded'},
];

export default function FunnelBars({funnel, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  const {matched_count: matchedCount, unmatched_count: unmatchedCount} = funnel;
  // With neither end, the funnel would repeat the stage counts.
  if (matchedCount === 0 && funnel.won_count === 0) {
    return null;
  }
  return (
    <BarCard
      title={t('funnel.title')}
      hint={joinParts(
        t('funnel.hint'),
        unmatchedCount > 0 && t('funnel.unmatched', {count: unmatchedCount}),
      )}
      bars={STEPS.map(({key, color, figure}) => ({
        key,
        label: t(`funnel.${key}`),
        count: funnel[`${key}_count`],
        color,
        onPress: figure && (() => onOpenFigure(figure)),
      }))}
    />
  );
}
