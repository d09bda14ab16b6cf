import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useOrganization} from '../../hooks/useSession';
import {formatCnpj} from '../../utils/cnpj';

/** Says why no agency accepts `certificate`, which is a document or a reading. */
export default function FlagBanners({certificate: {other_cnpj, is_positive}}) {
  const {t} = useTranslation('vault');
  const organization = useOrganization();
  return (
    <>
      {Boolean(other_cnpj) && (
        <Banner
          tone="warning"
          title={t('reading.otherCompany.title')}
          message={t('reading.otherCompany.message', {
            cnpj: formatCnpj(other_cnpj),
            expectedCnpj: formatCnpj(organization.cnpj),
          })}
        />
      )}
      {is_positive && (
        <Banner
          tone="warning"
          title={t('reading.positive.title')}
          message={t('reading.positive.message')}
        />
      )}
    </>
  );
}
