import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  ScreenScroll,
  SectionTitle,
  Text,
  Timeline,
} from '../../components';
import {spacing} from '../../styles';
import {formatRelativeTime} from '../../utils/dates';
import ScoreBreakdown from '../feed/ScoreBreakdown';
import CompetitorsCard from '../market/CompetitorsCard';
import BuyerActions from '../search/BuyerActions';
import TenderSummaryCard from '../summary/TenderSummaryCard';
import ExpandableText from './ExpandableText';
import KeyFiguresCard from './KeyFiguresCard';
import NoticeFactsCard from './NoticeFactsCard';
import {isUndecided} from './noticeText';
import SourceLinks from './SourceLinks';
import {buildTimelineEntries} from './timelineEntries';

export default function OverviewTab({notice, onRefresh}) {
  const {t} = useTranslation('notice');
  const navigation = useNavigation();
  const openFile = source => navigation.navigate('AttachmentViewer', source);
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <KeyFiguresCard notice={notice} />
      <Card style={styles.card}>
        <SectionTitle title={t('timeline.title')} />
        <Timeline entries={buildTimelineEntries(notice, t, openFile)} />
        <Text variant="caption" color="textSecondary">
          {t('timeline.coverage')}
        </Text>
      </Card>
      <TenderSummaryCard noticeId={notice.id} />
      <Card style={styles.card}>
        <SectionTitle title={t('object')} />
        <ExpandableText text={notice.object} collapsedLineCount={8} />
      </Card>
      {isUndecided(notice) && <CompetitorsCard noticeId={notice.id} />}
      <ScoreBreakdown noticeId={notice.id} />
      <NoticeFactsCard notice={notice} />
      <BuyerActions notice={notice} />
      <SourceLinks notice={notice} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('source.fetchedAt', {time: formatRelativeTime(notice.fetched_at)})}
      </Text>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
