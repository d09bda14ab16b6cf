import {useTranslation} from 'react-i18next';
import {
  ListSkeleton,
  MultiOptionSheet,
  QueryView,
  Sheet,
} from '../../components';
import {useSearchFilterOptions} from '../../hooks/useSearch';
import {useListFilterOptions} from './useFilterLabels';

export default function ListFilterSheet({name, values, onApply, onClose}) {
  const {t} = useTranslation('search');
  const optionsQuery = useSearchFilterOptions();
  const options = useListFilterOptions()[name];
  const sheetProps = {isOpen: true, title: t(`filters.${name}`), onClose};

  if (options.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <QueryView
          query={optionsQuery}
          skeleton={<ListSkeleton variant="row" />}>
          {() => null}
        </QueryView>
      </Sheet>
    );
  }
  return (
    <MultiOptionSheet
      {...sheetProps}
      options={options}
      values={values}
      onApply={onApply}
    />
  );
}
