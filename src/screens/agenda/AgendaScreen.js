import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  EmptyState,
  Header,
  IconText,
  OfflineBanner,
  Screen,
} from '../../components';
import {useAgenda} from '../../hooks/useAgenda';
import {useOrganizations} from '../../hooks/useSession';
import {openRoute, openTab} from '../../navigation/openRoute';
import {spacing} from '../../styles';
import AgendaList from './AgendaList';

export default function AgendaScreen({navigation, route}) {
  const {t} = useTranslation('agenda');
  const organizations = useOrganizations();
  const isConsultancy = organizations.length > 1;
  const query = useAgenda();
  const openEntry = (target, position) =>
    openRoute({...target, originName: 'Agenda', originParams: {position}});

  return (
    <Screen>
      <Header
        hasBack
        eyebrow={
          isConsultancy
            ? t('organizationCount', {count: organizations.length})
            : organizations[0].legal_name
        }
        title={t('title')}>
        <View style={styles.toolbar}>
          <IconText icon="time-outline" color="onHeaderMuted">
            {t('timeZone')}
          </IconText>
          <Chip
            isOnHeader
            icon="sync-outline"
            label={t('calendar.title')}
            onPress={() => navigation.navigate('CalendarSubscription')}
          />
        </View>
      </Header>
      <OfflineBanner query={query} />
      <AgendaList
        query={query}
        initialPosition={route.params?.position}
        onOpen={openEntry}
        empty={
          <EmptyState
            illustration="calendar"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={() => openTab(navigation, 'Feed')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
