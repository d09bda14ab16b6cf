import {useTranslation} from 'react-i18next';
import {Header, Text} from '../../components';
import {formatCnpj} from '../../utils/cnpj';
import {joinParts} from '../../utils/text';

/** A legal name is long and in capitals, so it is smaller than a screen's title. */
export default function PartyHeader({kind, party}) {
  const {t} = useTranslation('market');
  const {cnpj, name, municipality, uf} = party;
  const location = [municipality, uf].filter(Boolean).join('/');
  return (
    <Header
      hasBack
      eyebrow={
        <>
          <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
            {joinParts(
              t(party.is_own ? 'supplier.own' : `${kind}.title`),
              location,
            )}
          </Text>
          <Text
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}>
            {name ?? t('profile.noName')}
          </Text>
          <Text selectable variant="caption" color="onHeaderMuted">
            CNPJ {formatCnpj(cnpj)}
          </Text>
        </>
      }
    />
  );
}
