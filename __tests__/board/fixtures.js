import {STAGES} from '../../src/utils/stages';
import {apiMock, buildPage, USER} from '../support';

export const TITLE = 'Papel toalha para as escolas';
export const MOVES_PATH = '/opportunities/card-1/moves';

export function buildCard({notice, ...overrides} = {}) {
  const at = '2027-01-05T12:00:00Z';
  return {
    id: 'card-1',
    notice_id: 'notice-1',
    stage: 'monitoring',
    assignee_id: null,
    assignee_name: null,
    bid_value: null,
    awarded_value: null,
    reason: null,
    score: 80,
    required_doc_types: [],
    pending_document_count: 0,
    stage_changed_at: at,
    updated_at: at,
    field_changes: [],
    stage_log: [
      {
        id: 'log-1',
        kind: 'created',
        from_stage: null,
        to_stage: 'monitoring',
        by_user: USER.id,
        by_user_name: USER.name,
        at,
      },
    ],
    notice: {
      id: 'notice-1',
      title: TITLE,
      agency: 'Município de Botucatu',
      municipality: 'Botucatu',
      uf: 'SP',
      modality: 'Pregão eletrônico',
      estimated_value: '100000.00',
      status: 'open',
      proposal_deadline: null,
      challenge_deadline: null,
      ...notice,
    },
    ...overrides,
  };
}

export function buildConflict(overrides) {
  return {
    id: 'move-1',
    opportunity_id: 'card-1',
    opportunity: buildCard({stage: 'preparing'}),
    notice_title: 'Papel',
    to_stage: 'submitted',
    bid_value: '91000.00',
    awarded_value: null,
    reason: null,
    winning_stage: 'preparing',
    winning_user_name: 'André',
    created_at: '2027-01-05T13:00:00Z',
    is_read: true,
    ...overrides,
  };
}

/** Stubs the board's reads with `cards`, which a test can change afterwards. */
export function stubBoard(cards) {
  const filterCards = ({stage, assignee}) =>
    cards.filter(
      card =>
        (!stage || card.stage === stage) &&
        (!assignee || card.assignee_id === assignee),
    );
  apiMock.onGet('/board').reply(({params}) => [
    200,
    {
      columns: STAGES.map(stage => {
        const count = filterCards({...params, stage}).length;
        return {stage, count, total_value: String(count * 100000)};
      }),
      counted_cards: filterCards(params)
        .filter(({id}) => params.opportunity_id.includes(id))
        .map(({id, stage}) => ({id, stage, value: '100000'})),
    },
  ]);
  apiMock
    .onGet('/opportunities')
    .reply(({params}) => [200, buildPage(filterCards(params))]);
  apiMock.onGet('/opportunities/card-1').reply(() => [200, cards[0]]);
  apiMock.onGet(/^\/members/).reply(
    200,
    buildPage([
      {
        id: 'member-1',
        user_id: USER.id,
        name: USER.name,
        role: 'owner',
        status: 'active',
      },
    ]),
  );
}
