import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, SectionTitle, Text, TextLink} from '../../components';
import {useSetComparableExclusion} from '../../hooks/usePrices';
import {useRole} from '../../hooks/useSession';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import AwardCard from './AwardCard';
import AwardSheet from './AwardSheet';
import {formatRoundedPrice} from './priceText';

const COLLAPSED_COUNT = 3;

function ExclusionLink({item, comparable}) {
  const {t} = useTranslation('prices');
  const exclusion = useSetComparableExclusion(item);
  const {award_id: awardId, is_excluded: isExcluded} = comparable;

  // The toast has the new price, because the prediction may be scrolled out of view.
  function showNewPrice({prediction}) {
    showToast({
      message: prediction
        ? t('comparables.newPrice', {
            price: formatRoundedPrice(prediction.price),
          })
        : t('comparables.noPrice'),
    });
  }

  function toggleExclusion() {
    exclusion
      .mutateAsync({awardId, isExcluded: !isExcluded})
      .then(showNewPrice, error => showErrorToast(error, 'prices'));
  }

  return (
    <TextLink
      icon={isExcluded ? 'arrow-undo-outline' : 'eye-off-outline'}
      label={t(isExcluded ? 'comparables.restore' : 'comparables.exclude')}
      color={exclusion.isPending ? 'textSecondary' : 'primary'}
      aria-busy={exclusion.isPending}
      disabled={exclusion.isPending}
      onPress={toggleExclusion}
      style={styles.exclusion}
    />
  );
}

/** The awards behind an item's likely price. `item` is `{noticeId, itemNumber}`. */
export default function ComparableSection({item, comparables}) {
  const {t} = useTranslation('prices');
  const {canEdit} = useRole();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openAward, setOpenAward] = useState(null);
  if (comparables.length === 0) {
    return null;
  }
  const excludedCount = comparables.filter(award => award.is_excluded).length;
  const shownComparables = isExpanded
    ? comparables
    : comparables.slice(0, COLLAPSED_COUNT);
  return (
    <>
      <View style={styles.heading}>
        <SectionTitle title={t('comparables.title')} />
        <Text variant="caption" color="textSecondary">
          {excludedCount > 0
            ? t('comparables.excludedCount', {count: excludedCount})
            : t(canEdit ? 'comparables.hint' : 'comparables.readOnlyHint')}
        </Text>
      </View>
      {shownComparables.map(comparable => (
        <AwardCard
          key={comparable.award_id}
          award={comparable}
          action={
            canEdit && <ExclusionLink item={item} comparable={comparable} />
          }
          onPress={setOpenAward}
        />
      ))}
      {shownComparables.length < comparables.length && (
        <Button
          variant="secondary"
          label={t('comparables.showAll', {count: comparables.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {openAward && (
        <AwardSheet award={openAward} onClose={() => setOpenAward(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.sm, gap: 2},
  exclusion: {marginLeft: 'auto'},
});
