import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../components';
import {useFigureOpportunities} from '../../hooks/useDashboard';
import {OPEN_STAGES, STAGES} from '../../utils/stages';
import OpportunityCard from '../board/OpportunityCard';
import {useOpenCard} from '../board/useOpenCard';
import {formatPeriod, isPastPeriod} from './periods';

/** Lists the cards that a dashboard figure counts. `figure` can be a stage. */
export default function DashboardFigureScreen({route}) {
  const {t} = useTranslation('dashboard');
  const {period, figure, reason, title} = route.params;
  const query = useFigureOpportunities({...period, figure, reason});
  const openCard = useOpenCard();
  const isCurrent =
    !isPastPeriod(period) &&
    (figure === 'deadlines' || OPEN_STAGES.includes(figure));

  function getCardLabel({stage, score}) {
    const stageName = t(`board:stages.${stage}`);
    if (figure === 'average_score') {
      return `${t('board:card.score', {score})} · ${stageName}`;
    }
    if (STAGES.includes(figure)) {
      // A card of a past period can have moved since.
      return stage === figure ? undefined : t('movedTo', {stage: stageName});
    }
    // A closed card names its stage itself.
    return OPEN_STAGES.includes(stage) ? stageName : undefined;
  }

  return (
    <Screen>
      <Header
        hasBack
        title={
          title ??
          t(
            STAGES.includes(figure)
              ? `board:stages.${figure}`
              : `figures.${figure}`,
          )
        }
        eyebrow={isCurrent ? t('inProgress') : formatPeriod(period)}
      />
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        renderItem={({item: card}) => (
          <OpportunityCard
            card={card}
            label={getCardLabel(card)}
            onOpen={openCard}
          />
        )}
        empty={
          <EmptyState
            illustration="board"
            title={t('figureEmpty.title')}
            message={t('figureEmpty.message')}
          />
        }
      />
    </Screen>
  );
}
