import {ScreenScroll} from '../../../components';
import DeadlineSection from './DeadlineSection';

export default function TasksTab({card}) {
  return (
    <ScreenScroll>
      <DeadlineSection card={card} />
    </ScreenScroll>
  );
}
