import {listKeywords} from './keywordValues';
import {formatDistance} from './DistanceInput';

/** A rule can have a hundred words, so those on both sides are only counted. */
function formatKeywords(field, otherField, t) {
  const words = listKeywords(field);
  const otherWords = listKeywords(otherField);
  const ownWords = words.filter(word => !otherWords.includes(word));
  const count = words.length - ownWords.length;
  return [
    ownWords.join(', '),
    count > 0 && t('conflict.sharedWords', {count}),
    field.isJoined !== otherField.isJoined &&
      t(field.isJoined ? 'join.switchOn' : 'join.switchOff'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Describes the fields that can conflict. The server merges the other lists and the switches. */
export function buildConflictFields(t) {
  const formatAmount = text => `R$ ${text}`;
  return {
    name: {label: t('form.name')},
    included: {
      label: t('keywords.included.label'),
      format: (field, otherField) => formatKeywords(field, otherField, t),
    },
    distance: {
      label: t('distance.label'),
      format: distance => formatDistance(distance, t),
    },
    min_value: {label: t('filters.minValue'), format: formatAmount},
    max_value: {label: t('filters.maxValue'), format: formatAmount},
  };
}
