import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  Badge,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  QueryView,
  SearchInput,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePageSearch} from '../../hooks/useTenderSummary';
import {openTenderPage} from '../../navigation/openTenderPage';
import {createStyles} from '../../styles';
import {joinParts} from '../../utils/text';
import HighlightedText from '../notice/HighlightedText';
import {getFileName} from './tenderFiles';

const MAX_QUERY_LENGTH = 100;
// The documents are in Portuguese, whatever the language of the app.
const SUGGESTED_QUERIES = ['multa', 'reajuste', 'local de entrega', 'marca'];
// The sheet keeps its height while the results change under the user's typing.
const MIN_HEIGHT_RATIO = 0.6;

function HitRow({hit, onPress}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  return (
    <Touchable style={styles.hit} onPress={onPress}>
      <View style={styles.source}>
        <Badge
          isUppercase={false}
          tone="primary"
          label={t('pageShort', {page: hit.page.page})}
        />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.fileName}>
          {joinParts(hit.page.is_ocr && t('ocr'), getFileName(hit.page))}
        </Text>
        {hit.is_outdated && (
          <Badge tone="warning" label={t('search.outdated')} />
        )}
      </View>
      <Text>
        <HighlightedText text={hit.text} ranges={hit.highlights} />
      </Text>
    </Touchable>
  );
}

function SearchResults({noticeId, text, isPartial}) {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const query = usePageSearch(noticeId, text);
  return (
    <QueryView
      query={query}
      isEmpty={({hits}) => hits.length === 0}
      empty={
        <EmptyState
          title={t('search.empty')}
          message={t(isPartial ? 'search.emptyPartial' : 'search.emptyHint')}
        />
      }>
      {({hits, page_count: count, notice_id: filesNoticeId}) => (
        <View>
          <Text variant="label" color="textSecondary">
            {t(hits.length < count ? 'search.firstPages' : 'search.pages', {
              count,
              shownCount: hits.length,
            })}
          </Text>
          {hits.map((hit, index) => (
            <HitRow
              key={index}
              hit={hit}
              onPress={() =>
                openTenderPage(navigation, filesNoticeId, hit.page)
              }
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}

/** The sheet stays open behind the viewer, so that going back returns to the results. */
export default function PageSearchRow({noticeId, isPartial}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const sheet = useDisclosure();
  const [text, setText] = useState('');
  const searchedText = useDebouncedValue(text.trim());
  return (
    <>
      <ListRow
        icon="search"
        tone="primary"
        title={t('search.title')}
        onPress={sheet.open}
        style={styles.row}
      />
      <Sheet
        isOpen={sheet.isOpen}
        title={t('search.title')}
        onClose={sheet.close}>
        <SearchInput
          autoFocus={!text}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          placeholder={t('search.placeholder')}
          onChangeText={setText}
        />
        <View style={{minHeight: height * MIN_HEIGHT_RATIO}}>
          {searchedText ? (
            <SearchResults
              noticeId={noticeId}
              text={searchedText}
              isPartial={isPartial}
            />
          ) : (
            <ChipRow isWrapped>
              {SUGGESTED_QUERIES.map(suggestion => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  onPress={() => setText(suggestion)}
                />
              ))}
            </ChipRow>
          )}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  row: {paddingHorizontal: 0, paddingVertical: spacing.sm},
  hit: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  source: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fileName: {flex: 1},
}));
