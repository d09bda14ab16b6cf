import {ScreenScroll} from '../../../components';
import BundleRow from '../../documents/BundleRow';
import ProposalSection from '../../documents/ProposalSection';
import Checklist from '../../vault/Checklist';

export default function DocumentsTab({card}) {
  return (
    <ScreenScroll>
      <ProposalSection opportunityId={card.id} />
      <Checklist opportunityId={card.id} />
      <BundleRow opportunityId={card.id} />
    </ScreenScroll>
  );
}
