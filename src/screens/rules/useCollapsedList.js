import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextLink} from '../../components';

/** Returns the entries to show, and the link that shows or hides those past `collapsedCount`. */
export function useCollapsedList(entries, collapsedCount, labelKey) {
  const {t} = useTranslation('rules');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = entries.length > collapsedCount + 1;
  return {
    shownEntries:
      isCollapsible && !isExpanded ? entries.slice(0, collapsedCount) : entries,
    toggle: isCollapsible && (
      <TextLink
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'showLess' : labelKey, {count: entries.length})}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
  };
}
