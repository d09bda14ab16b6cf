import {useTranslation} from 'react-i18next';
import {Banner, IconText} from '../../components';
import {describeValues} from '../../utils/pricing/valueText';
import {getWarningTone} from './sheetText';

// The warnings that an edit resolves: the values to show, and the flag to send.
const RESOLUTIONS = {
  item_changed: {field: 'portal_change', flag: 'accepts_portal_change'},
  merged_values: {field: 'merged_values', flag: 'dismisses_merged_values'},
};

/** One line for each warning, for a row of a list. */
export function WarningLabels({warnings}) {
  const {t} = useTranslation('priceSheet');
  return warnings.map(warning => (
    <IconText
      key={warning}
      icon="warning-outline"
      variant="captionStrong"
      color={getWarningTone(warning)}>
      {t(`warnings.${warning}.title`)}
    </IconText>
  ));
}

/** Explains the warnings of `line`. `onResolve` gets the edit that removes one. */
export function WarningBanners({line, onResolve}) {
  const {t} = useTranslation('priceSheet');
  return line.warnings.map(warning => {
    const {field, flag} = RESOLUTIONS[warning] ?? {};
    return (
      <Banner
        key={warning}
        tone={getWarningTone(warning)}
        title={t(`warnings.${warning}.title`)}
        message={t(`warnings.${warning}.message`, {
          values: field && describeValues(line[field]),
        })}
        actionLabel={flag && onResolve && t(`warnings.${warning}.action`)}
        onAction={() =>
          onResolve({lines: [{item_number: line.item_number, [flag]: true}]})
        }
      />
    );
  });
}
