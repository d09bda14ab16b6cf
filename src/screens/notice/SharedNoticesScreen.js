import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  EmptyState,
  Header,
  OfflineBanner,
  PagedList,
  Screen,
  Text,
} from '../../components';
import {useReceivedShares} from '../../hooks/useShares';
import {openTab} from '../../navigation/openRoute';
import {createStyles} from '../../styles';
import {formatRelativeTime} from '../../utils/dates';
import NoticeCard from './NoticeCard';

function ShareMessage({share}) {
  const {t} = useTranslation('notice');
  const styles = useStyles();
  const senderName = share.sender_name ?? t('notes.formerMember');
  return (
    <View style={styles.message}>
      <View style={styles.senderRow}>
        <Avatar name={senderName} />
        <Text variant="label" numberOfLines={1} style={styles.senderName}>
          {senderName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(share.created_at)}
        </Text>
      </View>
      {Boolean(share.message) && <Text>{share.message}</Text>}
    </View>
  );
}

export default function SharedNoticesScreen({navigation}) {
  const {t} = useTranslation('notice');
  const query = useReceivedShares();
  const renderItem = useCallback(
    ({item: share}) => (
      <NoticeCard
        notice={share.notice}
        header={<ShareMessage share={share} />}
        onPress={() =>
          navigation.navigate('NoticeDetail', {noticeId: share.notice_id})
        }
      />
    ),
    [navigation],
  );

  return (
    <Screen>
      <Header hasBack title={t('shared.title')} />
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            illustration="people"
            title={t('shared.empty.title')}
            message={t('shared.empty.message')}
            actionLabel={t('shared.empty.action')}
            actionIcon="search"
            onAction={() => openTab(navigation, 'Search')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  message: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  senderRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  senderName: {flex: 1},
}));
