import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EmptyState,
  Header,
  IconButton,
  OptionSheet,
  OrganizationSwitcher,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components';
import {useBoardTotals, useRefreshBoard} from '../../hooks/useBoard';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useOrganizations, useRole} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import {formatCompactMoney} from '../../utils/money';
import {OPEN_STAGES, STAGES} from '../../utils/stages';
import ShortlistBar from '../shortlist/ShortlistBar';
import BoardColumns from './BoardColumns';
import BoardSkeleton from './BoardSkeleton';
import DragOverlay from './drag/DragOverlay';
import {useCardDrag} from './drag/useCardDrag';
import MoveSheets from './MoveSheets';
import StageChips from './StageChips';
import SyncBanners from './SyncBanners';
import {useAssigneeOptions} from './useAssigneeOptions';
import {useCardMove} from './useCardMove';
import {useColumnLayout} from './useColumnLayout';
import {useOpenCard} from './useOpenCard';

function sumOpenValue(columns = []) {
  return columns
    .filter(({stage}) => OPEN_STAGES.includes(stage))
    .reduce((sum, column) => sum + Number(column.total_value), 0);
}

/** Starts at the first of `columns` that has a card. */
function useVisibleStage(columns) {
  const [stage, setStage] = useState(null);
  const firstStage = columns?.find(({count}) => count > 0)?.stage;
  if (!stage && firstStage) {
    setStage(firstStage);
  }
  return [stage ?? STAGES[0], setStage];
}

function EmptyBoard({navigation}) {
  const {t} = useTranslation('board');
  const {canEdit} = useRole();
  return (
    <ScreenScroll onRefresh={useRefreshBoard()}>
      <EmptyState
        illustration="board"
        title={t('empty.title')}
        message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
        actionLabel={t('empty.action')}
        onAction={() => openTab(navigation, 'Feed')}
      />
    </ScreenScroll>
  );
}

export default function BoardScreen({navigation, route: {params}}) {
  const {t} = useTranslation('board');
  const {canEdit} = useRole();
  const hasSeveralOrganizations = useOrganizations().length > 1;
  const [assignee, setAssignee] = useState(null);
  const totals = useBoardTotals(assignee);
  const [visibleStage, setVisibleStage] = useVisibleStage(totals.columns);
  const assignees = useAssigneeOptions();
  const filterSheet = useDisclosure();
  const openCard = useOpenCard();
  const move = useCardMove();
  const drag = useCardDrag(move.requestMove);
  const {cardWidth} = useColumnLayout();
  const openValue = sumOpenValue(totals.columns);
  const openValueText =
    openValue > 0 && t('inProgress', {value: formatCompactMoney(openValue)});
  const isEmpty = !assignee && totals.columns?.every(({count}) => count === 0);
  const assigneeName = assignees.options.find(
    ({value}) => value === assignee,
  )?.label;

  useRefetchOnFocus({refetch: useRefreshBoard(), isEnabled: true});

  useEffect(() => {
    if (params?.stage) {
      setVisibleStage(params.stage);
      drag.columnsRef.current?.scrollToStage(params.stage, false);
    }
  }, [drag, params, setVisibleStage]);

  return (
    <Screen ref={drag.rootRef} collapsable={false}>
      <Header
        title={t('title')}
        eyebrow={
          hasSeveralOrganizations ? <OrganizationSwitcher /> : openValueText
        }
        actions={
          <>
            {canEdit && (
              <IconButton
                variant="header"
                icon="add"
                label={t('manual.newTitle')}
                onPress={() => navigation.navigate('NewManualCard')}
              />
            )}
            <IconButton
              variant="header"
              icon="stats-chart-outline"
              label={t('openDashboard')}
              onPress={() => navigation.navigate('Dashboard')}
            />
            <IconButton
              variant="header"
              icon={assignee ? 'person-circle' : 'person-circle-outline'}
              color={assignee ? 'accent' : undefined}
              label={t('filter.title')}
              onPress={filterSheet.open}
            />
          </>
        }>
        {!isEmpty && (
          <StageChips
            columns={totals.columns}
            visibleStage={visibleStage}
            drag={drag}
            onSelect={stage =>
              drag.columnsRef.current?.scrollToStage(stage, true)
            }
          />
        )}
      </Header>
      <SyncBanners query={totals} />
      {assignee && (
        <Banner
          isStrip
          icon="funnel-outline"
          message={t('filter.active', {
            name: assigneeName ?? t('log.byFormerMember'),
          })}
          actionLabel={t('common:actions.clear')}
          onAction={() => setAssignee(null)}
        />
      )}
      <QueryView
        query={totals}
        skeleton={<BoardSkeleton />}
        isEmpty={() => isEmpty}
        empty={<EmptyBoard navigation={navigation} />}>
        {() => (
          <BoardColumns
            columns={totals.columns}
            assignee={assignee}
            visibleStage={visibleStage}
            drag={drag}
            onVisibleStageChange={setVisibleStage}
            onOpen={openCard}
            onMove={move.chooseStage}
          />
        )}
      </QueryView>
      <ShortlistBar />
      <DragOverlay drag={drag} cardWidth={cardWidth} />
      <MoveSheets move={move} />
      <OptionSheet
        isOpen={filterSheet.isOpen}
        title={t('filter.title')}
        options={[{value: null, label: t('filter.all')}, ...assignees.options]}
        query={assignees.query}
        value={assignee}
        onSelect={setAssignee}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}
