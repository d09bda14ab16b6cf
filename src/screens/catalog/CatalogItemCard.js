import {useTranslation} from 'react-i18next';
import {Card, ListRow, Text} from '../../components';
import {formatCnae} from '../../utils/cnae';

export default function CatalogItemCard({item, onPress}) {
  const {t} = useTranslation('catalog');
  const facts = [
    item.unit,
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
