import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  ListSkeleton,
  OptionRow,
  QueryView,
  SearchInput,
  Sheet,
  Text,
} from '../../components';
import {useCatalogItems} from '../../hooks/useCatalog';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useDocuments} from '../../hooks/useDocuments';
import {useMatches} from '../../hooks/useMatches';
import {REFERENCE_ICONS} from './ReferenceCard';

function ReferenceOptions({kind, query, getReference, onSelect}) {
  const {t} = useTranslation('chat');
  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton variant="row" count={3} />}
      isEmpty={() => query.items.length === 0}
      empty={<Text color="textSecondary">{t(`reference.${kind}.empty`)}</Text>}>
      {() => (
        <View>
          {query.items.map(getReference).map(({id, title, description}) => (
            <OptionRow
              key={id}
              option={{label: title, description, icon: REFERENCE_ICONS[kind]}}
              role="button"
              onPress={() => onSelect({kind, id, title})}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('common:actions.loadMore')}
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}

function NoticeOptions(optionProps) {
  return (
    <ReferenceOptions
      {...optionProps}
      query={useMatches({filter: 'all'})}
      getReference={({notice}) => ({
        id: notice.id,
        title: notice.title,
        description: notice.agency,
      })}
    />
  );
}

function CatalogItemOptions(optionProps) {
  const {t} = useTranslation('chat');
  const [text, setText] = useState('');
  const query = useCatalogItems(useDebouncedValue(text));
  return (
    <>
      <SearchInput
        value={text}
        placeholder={t('reference.search')}
        onChangeText={setText}
      />
      <ReferenceOptions
        {...optionProps}
        query={query}
        getReference={item => ({id: item.id, title: item.name})}
      />
    </>
  );
}

function DocumentOptions(optionProps) {
  return (
    <ReferenceOptions
      {...optionProps}
      query={useDocuments()}
      getReference={({id, title}) => ({id, title})}
    />
  );
}

const OPTIONS_BY_KIND = {
  notice: NoticeOptions,
  catalogItem: CatalogItemOptions,
  document: DocumentOptions,
};

export default function ReferenceSheet({onSelect, onClose}) {
  const {t} = useTranslation('chat');
  const [selectedKind, setSelectedKind] = useState('notice');
  const Options = OPTIONS_BY_KIND[selectedKind];

  function selectReference(reference) {
    onClose();
    onSelect(reference);
  }

  return (
    <Sheet isOpen title={t('reference.attach')} onClose={onClose}>
      <ChipRow isWrapped>
        {Object.keys(OPTIONS_BY_KIND).map(kind => (
          <Chip
            key={kind}
            label={t(`reference.${kind}.tab`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ChipRow>
      <Options kind={selectedKind} onSelect={selectReference} />
    </Sheet>
  );
}
