import {useTranslation} from 'react-i18next';
import {Card, Figure, FigureGrid} from '../../components';
import {formatDateTime} from '../../utils/dates';
import {formatWholeMoney} from '../../utils/money';
import {getUpcomingStart} from './noticeText';

export default function KeyFiguresCard({notice}) {
  const {t} = useTranslation('notice');
  const {estimated_value: value, proposal_deadline: deadline} = notice;
  const start = getUpcomingStart(notice);
  return (
    <Card isPadded={false}>
      <FigureGrid>
        <Figure
          label={t('figures.value')}
          value={value && formatWholeMoney(value)}
          caption={
            notice.is_price_registration && t('figures.priceRegistration')
          }
        />
        <Figure
          label={t('figures.deadline')}
          value={deadline && formatDateTime(deadline)}
          caption={
            deadline && t('figures.deadlineNote', {context: notice.status})
          }
        />
        {start && (
          <Figure label={t('figures.start')} value={formatDateTime(start)} />
        )}
      </FigureGrid>
    </Card>
  );
}
