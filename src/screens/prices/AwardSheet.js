import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Figure,
  FigureGrid,
  ListCard,
  Sheet,
  Text,
} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';
import {formatDate} from '../../utils/dates';
import {formatUnitPrice} from '../../utils/money';
import {formatQuantity} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import ExpandableText from '../notice/ExpandableText';
import PartyLinkRow from './PartyLinkRow';
import {
  describeEstimateGap,
  formatAdjustedPrice,
  getBuyer,
  getSupplier,
} from './priceText';

/** The details of one award, with links to its winner, its buyer and its source. */
export default function AwardSheet({award, onClose}) {
  const {t} = useTranslation('prices');
  const adjustedPrice = formatAdjustedPrice(award);
  const sourceButton = award.source_url && (
    <Button
      isExpanded
      role="link"
      icon="open-outline"
      label={t('award.source')}
      onPress={() => openWebPage(award.source_url)}
    />
  );
  return (
    <Sheet
      isOpen
      title={t('award.title', {date: formatDate(award.awarded_on)})}
      footer={sourceButton}
      onClose={onClose}>
      <ExpandableText text={award.description} collapsedLineCount={6} />
      {Boolean(award.brand) && (
        <Text variant="label">
          {t('award.brandShort', {brand: award.brand})}
        </Text>
      )}
      <Card isPadded={false}>
        <FigureGrid>
          <Figure
            label={t('award.price')}
            value={formatUnitPrice(award.price)}
            caption={describeEstimateGap(award.price, award.estimate)}
          />
          <Figure
            label={t('award.quantity')}
            value={award.quantity && formatQuantity(award.quantity)}
            caption={award.unit}
          />
        </FigureGrid>
      </Card>
      {adjustedPrice && (
        <Text variant="caption" color="textSecondary">
          {t('award.adjustment', {price: adjustedPrice})}
        </Text>
      )}
      <ListCard>
        <PartyLinkRow
          kind="supplier"
          party={getSupplier(award)}
          fallbackName={t('award.unknownSupplier')}
          subtitle={t('award.winner')}
          onClose={onClose}
        />
        <PartyLinkRow
          kind="buyer"
          party={getBuyer(award)}
          fallbackName={t('award.unknownBuyer')}
          subtitle={joinParts(t('award.buyer'), award.uf)}
          onClose={onClose}
        />
      </ListCard>
    </Sheet>
  );
}
