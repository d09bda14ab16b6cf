import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components';
import {useDashboard} from '../../hooks/useDashboard';
import {useClientName} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import AwardedCard from './AwardedCard';
import DashboardSkeleton from './DashboardSkeleton';
import ExportButton from './ExportButton';
import FunnelBars from './FunnelBars';
import LossReasonBars from './LossReasonBars';
import PeriodChoices from './PeriodChoices';
import {isPastPeriod} from './periods';
import PriceFigures from './PriceFigures';
import RateCards from './RateCards';
import StageBars from './StageBars';
import UpcomingDeadlines from './UpcomingDeadlines';

export default function DashboardScreen({navigation}) {
  const {t} = useTranslation('dashboard');
  const clientName = useClientName();
  const [period, setPeriod] = useState({period: '90d'});
  const query = useDashboard(period);
  const isPast = isPastPeriod(period);

  function openFigure(figure, params) {
    navigation.navigate('DashboardFigure', {period, figure, ...params});
  }

  function openReport(reportPeriod) {
    navigation.navigate('DashboardReport', {period: reportPeriod});
  }

  return (
    <Screen>
      <Header
        hasBack
        title={t('title')}
        eyebrow={clientName}
        actions={<ExportButton period={period} onOpenReport={openReport} />}>
        <PeriodChoices period={period} onChange={setPeriod} />
      </Header>
      <OfflineBanner query={query} />
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={<DashboardSkeleton />}
          isEmpty={dashboard =>
            dashboard.funnel.matched_count === 0 &&
            dashboard.stage_counts.every(({count}) => count === 0)
          }
          empty={
            <EmptyState
              illustration="chart"
              title={t('empty.title')}
              message={t('empty.message')}
              actionLabel={t('empty.action')}
              onAction={() => openTab(navigation, 'Board')}
            />
          }>
          {dashboard => (
            <>
              <AwardedCard
                dashboard={dashboard}
                isMonth={Boolean(period.month)}
                onOpenFigure={openFigure}
              />
              <RateCards dashboard={dashboard} onOpenFigure={openFigure} />
              <PriceFigures dashboard={dashboard} onOpenFigure={openFigure} />
              <FunnelBars funnel={dashboard.funnel} onOpenFigure={openFigure} />
              <LossReasonBars
                reasons={dashboard.loss_reasons}
                onOpenFigure={openFigure}
              />
              <StageBars
                stageCounts={dashboard.stage_counts}
                isPast={isPast}
                onOpenFigure={openFigure}
              />
              {!isPast && (
                <UpcomingDeadlines
                  deadlines={dashboard.upcoming_deadlines}
                  onOpenFigure={openFigure}
                />
              )}
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
