import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';
import {getDaysUntil} from '../../utils/dates';
import AgendaList from '../agenda/AgendaList';

/** Today's entries precede the overdue ones, of which a month's can fill many screens. */
function sortTodayFirst(entries) {
  const isToday = entry => getDaysUntil(entry.due_date) === 0;
  return [
    ...entries.filter(isToday),
    ...entries.filter(entry => !isToday(entry)),
  ];
}

export default function TodayList({entries, ...listProps}) {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <AgendaList
      {...listProps}
      entries={sortTodayFirst(entries)}
      empty={
        <EmptyState
          illustration="calendar"
          title={t('empty.today.title')}
          message={t('empty.today.message')}
          actionLabel={t('empty.today.action')}
          onAction={() => navigation.navigate('Agenda')}
        />
      }
    />
  );
}
