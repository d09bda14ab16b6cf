import {useTranslation} from 'react-i18next';
import {IconText, OptionSheet} from '../../components';
import {listMatchActions} from './matchActions';

export default function MatchMenu({match, onAction, onClose}) {
  const {t} = useTranslation('feed');
  const actions = listMatchActions(match);
  const options = actions.map(({name, icon, tone}, index) => ({
    value: index,
    label: t(`actions.${name}`),
    icon,
    tone,
  }));
  return (
    <OptionSheet
      isOpen
      title={match.notice.title}
      options={options}
      onSelect={index => onAction(match, actions[index])}
      onClose={onClose}>
      <IconText icon="swap-horizontal">{t('actions.swipeHint')}</IconText>
    </OptionSheet>
  );
}
