import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

/** `t` translates the `overview` namespace. */
export function describeCounts({matchCount, entryCount}, t) {
  const describeCount = (key, count) =>
    count > 0 && t(key, {count, total: formatCount(count)});
  return (
    joinParts(
      describeCount('counts.matches', matchCount),
      describeCount('counts.today', entryCount),
    ) || t('counts.none')
  );
}
