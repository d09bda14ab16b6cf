import {useTranslation} from 'react-i18next';
import {Card, SectionTitle, Timeline} from '../../../components';
import {formatDateTime} from '../../../utils/dates';

function describeEntry(entry, isLatest, t) {
  const isSystem = entry.kind === 'system';
  const author = isSystem
    ? t('log.bySystem')
    : (entry.by_user_name ?? t('log.byFormerMember'));
  const state = isLatest ? 'current' : 'done';
  return {
    key: entry.id,
    title: t(`log.${entry.kind}`, {stage: t(`stages.${entry.to_stage}`)}),
    subtitle: entry.isPending ? `${author} · ${t('card.pending')}` : author,
    date: formatDateTime(entry.at),
    state: isSystem ? 'error' : state,
  };
}

export default function StageLogSection({stageLog}) {
  const {t} = useTranslation('board');
  const entries = [...stageLog]
    .reverse()
    .map((entry, index) => describeEntry(entry, index === 0, t));
  return (
    <>
      <SectionTitle title={t('detail.history')} />
      <Card>
        <Timeline entries={entries} />
      </Card>
    </>
  );
}
