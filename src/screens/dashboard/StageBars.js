import {useTranslation} from 'react-i18next';
import {OPEN_STAGES} from '../../utils/stages';
import {STAGE_APPEARANCES} from '../board/stageAppearance';
import BarCard from './BarCard';

export default function StageBars({stageCounts, isPast, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  return (
    <BarCard
      title={t('byStage')}
      hint={t(isPast ? 'byStagePastHint' : 'byStageHint')}
      bars={stageCounts.map(({stage, count}) => ({
        key: stage,
        label: t(`board:stages.${stage}`),
        count,
        color: OPEN_STAGES.includes(stage)
          ? 'secondary'
          : STAGE_APPEARANCES[stage].color,
        onPress: () => onOpenFigure(stage),
      }))}
    />
  );
}
