import {useTranslation} from 'react-i18next';
import BarCard from './BarCard';

const RESIDUAL_KEYS = ['other', 'not_given'];

export default function LossReasonBars({reasons, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  if (reasons.length === 0) {
    return null;
  }

  function buildBar({key, text, count}) {
    const isResidual = RESIDUAL_KEYS.includes(key);
    const label =
      text ??
      t(isResidual ? `lossReasons.${key}` : `board:reasons.lost.${key}`);
    return {
      key,
      label,
      count,
      color: isResidual ? 'textSecondary' : 'error',
      onPress: () => onOpenFigure('lost', {reason: key, title: label}),
    };
  }

  return (
    <BarCard
      hasWideLabels
      title={t('lossReasons.title')}
      bars={reasons.map(buildBar)}
    />
  );
}
