import {useTranslation} from 'react-i18next';
import {Header, QueryView, Screen} from '../../../components';
import {useLeaveOnSuccess} from '../../../hooks/useLeaveOnSuccess';
import {
  useManualCard,
  useUpdateManualCard,
} from '../../../hooks/useManualCards';
import ManualCardForm from './ManualCardForm';

export default function EditManualCardScreen({route}) {
  const {opportunityId} = route.params;
  const {t} = useTranslation('board');
  const query = useManualCard(opportunityId);
  const update = useUpdateManualCard(opportunityId);
  useLeaveOnSuccess(update, t('manual.saved'));

  if (query.data) {
    return <ManualCardForm card={query.data} mutation={update} />;
  }
  return (
    <Screen>
      <Header hasBack title={t('manual.editTitle')} />
      <QueryView query={query} />
    </Screen>
  );
}
