import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  HeaderChoices,
  IconButton,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components';
import {useDashboard, useExportDashboard} from '../../hooks/useDashboard';
import {useClientName} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import {showErrorToast} from '../../stores/toastStore';
import {getToday} from '../../utils/dates';
import AwardedCard from './AwardedCard';
import DashboardSkeleton from './DashboardSkeleton';
import RateCards from './RateCards';
import StageBars from './StageBars';
import UpcomingDeadlines from './UpcomingDeadlines';

const PERIODS = ['30d', '90d', '12m'];

export default function DashboardScreen({navigation}) {
  const {t} = useTranslation('dashboard');
  const clientName = useClientName();
  const [period, setPeriod] = useState('90d');
  const query = useDashboard(period);
  const spreadsheetExport = useExportDashboard();

  function openFigure(figure) {
    navigation.navigate('DashboardFigure', {period, figure});
  }

  function exportSpreadsheet() {
    const fileName = t('export.fileName', {period, date: getToday()});
    spreadsheetExport.mutate(
      {period, fileName},
      {onError: error => showErrorToast(error, 'dashboard')},
    );
  }

  return (
    <Screen>
      <Header
        hasBack
        title={t('title')}
        eyebrow={clientName}
        actions={
          <IconButton
            variant="header"
            icon="download-outline"
            label={t('export.action')}
            isBusy={spreadsheetExport.isPending}
            onPress={exportSpreadsheet}
          />
        }>
        <HeaderChoices
          role="tablist"
          chipRole="tab"
          values={PERIODS}
          value={period}
          getLabel={value => t(`periods.${value}`)}
          onChange={setPeriod}
        />
      </Header>
      <OfflineBanner query={query} />
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={<DashboardSkeleton />}
          isEmpty={dashboard =>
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
              <AwardedCard dashboard={dashboard} onOpenFigure={openFigure} />
              <RateCards dashboard={dashboard} onOpenFigure={openFigure} />
              <StageBars
                stageCounts={dashboard.stage_counts}
                onOpenFigure={openFigure}
              />
              <UpcomingDeadlines
                deadlines={dashboard.upcoming_deadlines}
                onOpenFigure={openFigure}
              />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
