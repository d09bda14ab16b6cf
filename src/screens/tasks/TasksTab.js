import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  ListCard,
  OptionSheet,
  ScreenScroll,
  SectionTitle,
  Text,
} from '../../components';
import {useRefreshBoard} from '../../hooks/useBoard';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRole} from '../../hooks/useSession';
import {listDoneTasks, listOpenTasks} from '../../utils/tasks';
import {PRESETS} from './presets';
import TaskRow from './TaskRow';

function listPresetOptions(t) {
  const presetOptions = Object.entries(PRESETS).map(([name, preset]) => ({
    value: name,
    icon: preset.icon,
    label: t(`presets.${name}.title`),
    description: t(`presets.${name}.term`, {
      length: t(`lengths.${preset.unit}`, {count: preset.length}),
    }),
  }));
  const blankOption = {
    value: null,
    icon: 'add',
    tone: 'neutral',
    label: t('blank.title'),
    description: t('blank.description'),
  };
  return [blankOption, ...presetOptions];
}

function TaskSection({title, trailing, tasks, onOpen}) {
  return (
    tasks.length > 0 && (
      <>
        <SectionTitle title={title} trailing={trailing} />
        <ListCard>
          {tasks.map(task => (
            <TaskRow key={task.id} task={task} onOpen={onOpen} />
          ))}
        </ListCard>
      </>
    )
  );
}

export default function TasksTab({card}) {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const refreshBoard = useRefreshBoard();
  const presetSheet = useDisclosure();
  const openTasks = listOpenTasks(card);
  const doneTasks = listDoneTasks(card);
  const openForm = params =>
    navigation.navigate('TaskForm', {opportunityId: card.id, ...params});
  const openTask = task => openForm({taskId: task.id});

  return (
    <>
      <ScreenScroll onRefresh={refreshBoard}>
        {card.stage === 'dropped' && (
          <Banner icon="notifications-off-outline" message={t('dropped')} />
        )}
        {openTasks.length + doneTasks.length === 0 && (
          <EmptyState
            illustration="calendar"
            title={t('empty.title')}
            message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
          />
        )}
        <TaskSection
          title={t('open')}
          trailing={
            <Text variant="caption" color="textSecondary">
              {t('board:detail.brasiliaTime')}
            </Text>
          }
          tasks={openTasks}
          onOpen={openTask}
        />
        <TaskSection title={t('done')} tasks={doneTasks} onOpen={openTask} />
      </ScreenScroll>
      {canEdit && (
        <ActionBar>
          <Button
            isExpanded
            icon="add"
            label={t('add')}
            onPress={presetSheet.open}
          />
        </ActionBar>
      )}
      <OptionSheet
        isOpen={presetSheet.isOpen}
        title={t('add')}
        options={listPresetOptions(t)}
        onSelect={presetName => openForm({presetName})}
        onClose={presetSheet.close}
      />
    </>
  );
}
