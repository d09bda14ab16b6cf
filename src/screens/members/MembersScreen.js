import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  Header,
  ListSkeleton,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMembers} from '../../hooks/useMembers';
import {useCurrentUser, useOrganization, useRole} from '../../hooks/useSession';
import InviteSheet from './InviteSheet';
import MemberActions from './MemberActions';
import MemberCard from './MemberCard';

function MemberList() {
  const {t} = useTranslation('members');
  const userId = useCurrentUser().id;
  const query = useMembers();
  const inviteSheet = useDisclosure();
  const [selectedMember, setSelectedMember] = useState(null);

  return (
    <>
      <OfflineBanner query={query} />
      <PagedList
        hasFloatingButton
        query={query}
        skeleton={<ListSkeleton variant="row" />}
        renderItem={({item}) => (
          <MemberCard
            member={item}
            isCurrentUser={item.user_id === userId}
            onPress={() => setSelectedMember(item)}
          />
        )}
        ListFooterComponent={
          query.items.length === 1 ? (
            <EmptyState
              illustration="people"
              title={t('alone.title')}
              message={t('alone.message')}
            />
          ) : null
        }
      />
      <FloatingButton
        icon="person-add-outline"
        label={t('invite.action')}
        onPress={inviteSheet.open}
      />
      {inviteSheet.isOpen && <InviteSheet onClose={inviteSheet.close} />}
      {selectedMember && (
        <MemberActions
          member={selectedMember}
          isCurrentUser={selectedMember.user_id === userId}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

export default function MembersScreen() {
  const {t} = useTranslation('members');
  const organization = useOrganization();
  const {isOwner} = useRole();
  return (
    <Screen>
      <Header hasBack eyebrow={organization.legal_name} title={t('title')} />
      {isOwner ? (
        <MemberList />
      ) : (
        <EmptyState
          illustration="people"
          title={t('ownerOnly.title')}
          message={t('ownerOnly.message')}
        />
      )}
    </Screen>
  );
}
