import {useTranslation} from 'react-i18next';
import {Card, ListRow, Text} from '../../components';
import {formatCnae} from '../../utils/cnae';
import {formatUnitPrice} from '../../utils/money';

export default function CatalogItemCard({item, onPress}) {
  const {t} = useTranslation('catalog');
  const facts = [
    item.cost && t('cost', {value: formatUnitPrice(item.cost)}),
    item.unit,
    item.brand,
    item.code && t('code', {code: item.code}),
    item.cnae && t('cnaeCode', {code: formatCnae(item.cnae)}),
  ].filter(Boolean);
  return (
    <Card isPadded={false}>
      <ListRow
        icon="cube-outline"
        title={item.name}
        subtitle={item.description}
        onPress={onPress}>
        {facts.length > 0 && (
          <Text variant="caption" color="primary">
            {facts.join(' · ')}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}
