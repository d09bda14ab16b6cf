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
import {formatCompactMoney, formatWholeMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import ExpandableText from '../notice/ExpandableText';
import PartyLinkRow from '../prices/PartyLinkRow';
import {getBuyer} from '../prices/priceText';
import {describeLeadKind, describeRemainingDays} from './LeadCard';

/** @param {{lead: import('../../api/schema').Lead}} props */
export default function LeadSheet({lead, onClose}) {
  const {t} = useTranslation('market');
  const hiddenHolderCount = lead.holder_count - lead.holders.length;
  return (
    <Sheet
      isOpen
      title={joinParts(
        describeLeadKind(lead, t),
        lead.contract_count === 1 && lead.number,
      )}
      footer={
        <Button
          isExpanded
          role="link"
          icon="open-outline"
          label={t('prices:award.source')}
          onPress={() => openWebPage(lead.source_url)}
        />
      }
      onClose={onClose}>
      <ExpandableText text={lead.object} collapsedLineCount={5} />
      <Card isPadded={false}>
        <FigureGrid>
          <Figure
            label={describeRemainingDays(lead, t)}
            value={formatDate(lead.end_date)}
            caption={
              lead.start_date &&
              t('expiring.since', {date: formatDate(lead.start_date)})
            }
          />
          <Figure
            label={t(`expiring.values.${lead.kind}`)}
            value={lead.value && formatCompactMoney(lead.value)}
          />
        </FigureGrid>
      </Card>
      <ListCard>
        <PartyLinkRow
          kind="buyer"
          party={getBuyer(lead)}
          subtitle={joinParts(
            t('prices:award.buyer'),
            lead.municipality,
            lead.uf,
          )}
          onClose={onClose}
        />
        {lead.holders.map((holder, index) => (
          <PartyLinkRow
            key={index}
            kind="supplier"
            party={holder}
            fallbackName={t('expiring.noHolder')}
            subtitle={joinParts(
              t('expiring.holder'),
              holder.value && formatWholeMoney(holder.value),
            )}
            onClose={onClose}
          />
        ))}
      </ListCard>
      {hiddenHolderCount > 0 && (
        <Text variant="label" color="textSecondary">
          {t('expiring.moreHolders', {count: hiddenHolderCount})}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t('expiring.rule', {name: lead.rule_name})}{' '}
        {t(`expiring.extension.${lead.kind}`)}
      </Text>
    </Sheet>
  );
}
