import {useTranslation} from 'react-i18next';
import {ConfirmDialog, OptionSheet} from '../../components';
import {useReopenOpportunity} from '../../hooks/useOpportunities';
import {STAGES} from '../../utils/stages';
import MoveValuesSheet from './MoveValuesSheet';
import {STAGE_APPEARANCES} from './stageAppearance';

function StageSheet({card, move}) {
  const {t} = useTranslation('board');
  const options = STAGES.filter(stage => stage !== card.stage).map(stage => ({
    ...STAGE_APPEARANCES[stage],
    value: stage,
    label: t(`stages.${stage}`),
    description: t(`stageHints.${stage}`),
  }));
  return (
    <OptionSheet
      isOpen
      title={t('move.title')}
      options={options}
      onSelect={stage => move.requestMove(card, stage)}
      onClose={move.closeStep}
    />
  );
}

function ReopenDialog({card, move}) {
  const {t} = useTranslation('board');
  const reopening = useReopenOpportunity(card.id);
  return (
    <ConfirmDialog
      isOpen
      title={t('detail.reopenTitle')}
      message={t('detail.reopenMessage')}
      confirmLabel={t('detail.reopen')}
      isBusy={reopening.isPending}
      error={reopening.error}
      onConfirm={() => reopening.mutate(undefined, {onSuccess: move.closeStep})}
      onCancel={move.closeStep}
    />
  );
}

const STEP_COMPONENTS = {
  stage: StageSheet,
  values: MoveValuesSheet,
  reopen: ReopenDialog,
};

/** @param {{move: ReturnType<typeof import('./useCardMove').useCardMove>}} props */
export default function MoveSheets({move}) {
  const Step = STEP_COMPONENTS[move.step?.name];
  return Step ? (
    <Step card={move.step.card} toStage={move.step.toStage} move={move} />
  ) : null;
}
