import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
} from '../../components';
import {useCompanyProfile} from '../../hooks/useCompanyProfile';
import {useClientName, useRole} from '../../hooks/useSession';
import CompanyProfileForm from './CompanyProfileForm';
import {LogoImage} from './LogoField';
import {
  convertToFormValues,
  describeValue,
  PROFILE_SECTIONS,
} from './profileFields';

function ProfileDetails({profile}) {
  const {t} = useTranslation('documents');
  const values = convertToFormValues(profile);
  return (
    <ScreenScroll>
      <Banner tone="neutral" message={t('profile.ownerOnly')} />
      {profile.logo_uri && <LogoImage uri={profile.logo_uri} />}
      {Object.entries(PROFILE_SECTIONS).map(([section, fields]) => (
        <Fragment key={section}>
          <SectionTitle title={t(`profile.sections.${section}`)} />
          <ListCard>
            {Object.keys(fields).map(name => (
              <ListRow
                key={name}
                title={t(`profile.fields.${name}`)}
                subtitle={
                  describeValue(t, name, values[name]) ||
                  t('common:notInformed')
                }
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </ScreenScroll>
  );
}

export default function CompanyProfileScreen() {
  const {t} = useTranslation('documents');
  const {isOwner} = useRole();
  const query = useCompanyProfile();
  const header = (
    <>
      <Header hasBack title={t('profile.title')} eyebrow={useClientName()} />
      <OfflineBanner query={query} />
    </>
  );
  if (isOwner && query.data) {
    return <CompanyProfileForm header={header} profile={query.data} />;
  }
  return (
    <Screen>
      {header}
      <QueryView query={query}>
        {profile => <ProfileDetails profile={profile} />}
      </QueryView>
    </Screen>
  );
}
