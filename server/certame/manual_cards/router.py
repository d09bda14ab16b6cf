from uuid import UUID

from fastapi import APIRouter

from certame.core.dependencies import DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.manual_cards import service
from certame.manual_cards.schemas import ManualCardEdit, ManualCardRequest, ManualCardResponse
from certame.organizations.access import Editor, Reader

router = APIRouter(prefix="/manual-cards", tags=["board"])


@router.post("", status_code=201)
def create_manual_card(
    body: ManualCardRequest, editor: Editor, session: DatabaseSession
) -> ManualCardResponse:
    return service.create_card(session, editor.org_id, editor.user_id, body)


@router.get("/{card_id}")
def get_manual_card(card_id: UUID, reader: Reader, session: DatabaseSession) -> ManualCardResponse:
    return service.load_card(session, reader.org_id, card_id)


@router.patch("/{card_id}", responses=EDIT_RESPONSES)
def update_manual_card(
    card_id: UUID, body: ManualCardEdit, editor: Editor, session: DatabaseSession
) -> ManualCardResponse:
    return service.edit_card(session, editor.org_id, card_id, body)
