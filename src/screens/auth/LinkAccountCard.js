import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../components';
import {useCurrentUser} from '../../hooks/useSession';

/** Names the account of a link, and the other account that using it would sign out. */
export default function LinkAccountCard({email}) {
  const {t} = useTranslation('auth');
  const currentEmail = useCurrentUser()?.email ?? email;
  const subtitle =
    currentEmail === email
      ? t('emailLink.account')
      : t('emailLink.otherAccount', {currentEmail});
  return (
    <Card isPadded={false}>
      <ListRow
        icon="person-outline"
        title={email}
        titleLines={3}
        subtitle={subtitle}
      />
    </Card>
  );
}
