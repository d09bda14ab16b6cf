import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, Screen, SearchInput} from '../../components';
import {useCatalogItems} from '../../hooks/useCatalog';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useClientName} from '../../hooks/useSession';
import CatalogList from './CatalogList';

const MAX_QUERY_LENGTH = 100;

export default function CatalogScreen() {
  const {t} = useTranslation('catalog');
  const clientName = useClientName();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const wholeCatalog = useCatalogItems('');
  const isEmpty = wholeCatalog.isSuccess && wholeCatalog.items.length === 0;

  return (
    <Screen>
      <Header hasBack title={t('title')} eyebrow={clientName}>
        {!isEmpty && (
          <SearchInput
            isOnHeader
            value={text}
            placeholder={t('search')}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setText}
          />
        )}
      </Header>
      <CatalogList searchText={searchText} />
    </Screen>
  );
}
