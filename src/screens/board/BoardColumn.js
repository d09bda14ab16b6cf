import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, PagedList, Text} from '../../components';
import {useBoardColumn, useRefreshBoard} from '../../hooks/useBoard';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRole} from '../../hooks/useSession';
import {createStyles, useTheme} from '../../styles';
import {formatCompactMoney} from '../../utils/money';
import {getLockCode} from '../../utils/stages';
import SelectableNotice from '../shortlist/SelectableNotice';
import {ColumnSkeleton} from './BoardSkeleton';
import ColumnFrame from './ColumnFrame';
import DraggableCard from './drag/DraggableCard';
import DropHighlight from './drag/DropHighlight';
import OpportunityCard from './OpportunityCard';
import {STAGE_APPEARANCES} from './stageAppearance';
import {COLUMN_PADDING} from './useColumnLayout';

function ColumnHeader({stage, totalValue}) {
  const {t} = useTranslation('board');
  const styles = useStyles();
  const backgroundColor = useTheme().colors[STAGE_APPEARANCES[stage].color];
  return (
    <>
      <View style={[styles.dot, {backgroundColor}]} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}>
        {t(`stages.${stage}`)}
      </Text>
      {Number(totalValue) > 0 && (
        <Text variant="caption" color="textSecondary">
          {formatCompactMoney(totalValue)}
        </Text>
      )}
    </>
  );
}

function EmptyColumn({stage, isFiltered}) {
  const {t} = useTranslation('board');
  const styles = useStyles();
  const {canEdit} = useRole();
  const hintKey = canEdit ? 'column.dragHint' : `stageHints.${stage}`;
  return (
    <View style={styles.empty}>
      <Icon name={STAGE_APPEARANCES[stage].icon} size={28} />
      <Text variant="bodyStrong" align="center">
        {t('column.empty')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t(isFiltered ? 'column.filteredHint' : hintKey)}
      </Text>
    </View>
  );
}

function OfflineFooter() {
  const {t} = useTranslation('board');
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.footer}>
      {t('column.moreOnline')}
    </Text>
  );
}

function BoardColumn({stage, totalValue, assignee, drag, onOpen, onMove}) {
  const {t} = useTranslation('board');
  const styles = useStyles();
  const {canEdit} = useRole();
  const isOnline = useIsOnline();
  const query = useBoardColumn(stage, assignee);
  const refreshBoard = useRefreshBoard();

  const renderCard = useCallback(
    ({item: card}) => (
      <SelectableNotice notice={card.notice}>
        {canEdit ? (
          <DraggableCard
            card={card}
            drag={drag}
            onOpen={onOpen}
            onMove={getLockCode(card) ? undefined : onMove}
          />
        ) : (
          <OpportunityCard card={card} onOpen={onOpen} />
        )}
      </SelectableNotice>
    ),
    [canEdit, drag, onMove, onOpen],
  );

  return (
    <ColumnFrame
      role="region"
      aria-label={t('column.label', {stage: t(`stages.${stage}`)})}
      header={<ColumnHeader stage={stage} totalValue={totalValue} />}>
      <View style={styles.list}>
        <PagedList
          query={query}
          renderItem={renderCard}
          onRefresh={refreshBoard}
          showsVerticalScrollIndicator={false}
          skeleton={
            <View style={styles.skeleton}>
              <ColumnSkeleton />
            </View>
          }
          empty={<EmptyColumn stage={stage} isFiltered={Boolean(assignee)} />}
          ListHeaderComponent={null}
          {...(!isOnline &&
            query.hasNextPage && {ListFooterComponent: OfflineFooter})}
        />
      </View>
      <DropHighlight drag={drag} stage={stage} style={styles.highlight} />
    </ColumnFrame>
  );
}

export default memo(BoardColumn);

const useStyles = createStyles(({colors, radius, spacing}) => ({
  dot: {width: 10, height: 10, borderRadius: radius.round},
  title: {flex: 1},
  // PagedList pads its rows for a full screen; a column needs less.
  list: {flex: 1, marginHorizontal: COLUMN_PADDING - spacing.lg},
  skeleton: {marginHorizontal: spacing.lg - COLUMN_PADDING},
  empty: {
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
  },
  footer: {paddingHorizontal: spacing.xxl},
  highlight: {borderRadius: radius.card, borderColor: colors.primary},
}));
