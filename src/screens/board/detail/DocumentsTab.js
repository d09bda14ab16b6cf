import {ScreenScroll} from '../../../components';
import Checklist from '../../vault/Checklist';

export default function DocumentsTab({card}) {
  return (
    <ScreenScroll>
      <Checklist opportunityId={card.id} />
    </ScreenScroll>
  );
}
