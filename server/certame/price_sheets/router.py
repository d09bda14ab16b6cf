from typing import Annotated, Any

from fastapi import APIRouter, Form, Response, UploadFile, status

from certame.accounts.expensive_requests import EXPENSIVE
from certame.board.dependencies import OpportunityId
from certame.board.service import get_opportunity
from certame.core.dependencies import DatabaseSession
from certame.core.downloads import build_download_headers
from certame.core.edits import EDIT_RESPONSES
from certame.core.errors import NotFoundError
from certame.core.schemas import ItemNumber
from certame.organizations.access import Editor, Reader
from certame.price_sheets import defaults, editing, reading
from certame.price_sheets.files.export import FILE_NAMES, write_sheet_file
from certame.price_sheets.files.importing import import_sheet_file
from certame.price_sheets.files.schemas import SheetImportOptions, SheetImportResponse
from certame.price_sheets.schemas import (
    LineResponse,
    LineUpdate,
    NumberedLineEdit,
    PricingDefaultsEdit,
    PricingDefaultsResponse,
    SheetConflictResponse,
    SheetEdit,
    SheetResponse,
    SheetUpdate,
)
from certame.spreadsheets.reading import MAX_FILE_BYTES
from certame.spreadsheets.workbook import XLSX_MEDIA_TYPE

SHEET_PATH = "/opportunities/{opportunity_id}/sheet"
LINE_PATH = "/opportunities/{opportunity_id}/items/{item_number}"
CONFLICT_RESPONSES: dict[int | str, dict[str, Any]] = {409: {"model": SheetConflictResponse}}
OVERWRITE_DESCRIPTION = (
    "The `revision` of a preview whose conflicts take the file's values. "
    "If the sheet has changed since, the answer is 409 `sheet_changed`."
)


router = APIRouter(tags=["price sheets"])


@router.get("/pricing-defaults")
def get_pricing_defaults(reader: Reader, session: DatabaseSession) -> PricingDefaultsResponse:
    return defaults.load_defaults(session, reader.org_id)


@router.patch("/pricing-defaults", responses=EDIT_RESPONSES)
def update_pricing_defaults(
    body: PricingDefaultsEdit, editor: Editor, session: DatabaseSession
) -> PricingDefaultsResponse:
    defaults.edit_defaults(session, editor.org_id, body)
    return defaults.load_defaults(session, editor.org_id)


@router.get(SHEET_PATH)
def get_sheet(
    opportunity_id: OpportunityId, reader: Reader, session: DatabaseSession
) -> SheetResponse:
    return reading.load_sheet(session, get_opportunity(session, reader.org_id, opportunity_id))


@router.post(f"{SHEET_PATH}/edits", responses=CONFLICT_RESPONSES)
def edit_sheet(
    opportunity_id: OpportunityId, body: SheetEdit, editor: Editor, session: DatabaseSession
) -> SheetUpdate:
    return editing.edit_sheet(session, editor.org_id, editor.user_id, opportunity_id, body)


@router.get(
    f"{SHEET_PATH}/export",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
    dependencies=EXPENSIVE,
)
def export_sheet(
    opportunity_id: OpportunityId, reader: Reader, session: DatabaseSession
) -> Response:
    sheet = reading.load_sheet(session, get_opportunity(session, reader.org_id, opportunity_id))
    return Response(
        write_sheet_file(sheet, reader.language),
        media_type=XLSX_MEDIA_TYPE,
        headers=build_download_headers(FILE_NAMES[reader.language]),
    )


@router.post(f"{SHEET_PATH}/import", dependencies=EXPENSIVE)
def import_sheet(
    opportunity_id: OpportunityId,
    file: UploadFile,
    editor: Editor,
    session: DatabaseSession,
    is_preview: Annotated[bool, Form()] = False,
    overwritten_revision: Annotated[int | None, Form(description=OVERWRITE_DESCRIPTION)] = None,
) -> SheetImportResponse:
    options = SheetImportOptions(is_preview=is_preview, overwritten_revision=overwritten_revision)
    content = file.file.read(MAX_FILE_BYTES + 1)
    return import_sheet_file(
        session, editor.org_id, editor.user_id, opportunity_id, content, options
    )


@router.put(LINE_PATH, responses=CONFLICT_RESPONSES)
def put_sheet_line(
    opportunity_id: OpportunityId,
    item_number: ItemNumber,
    body: LineUpdate,
    editor: Editor,
    session: DatabaseSession,
) -> LineResponse:
    line_edit = NumberedLineEdit(item_number=item_number, **body.model_dump(exclude_unset=True))
    edit = SheetEdit(id=body.id, lines=[line_edit])
    sheet = editing.edit_sheet(session, editor.org_id, editor.user_id, opportunity_id, edit)
    for line in sheet.lines:
        if line.item_number == item_number:
            return LineResponse(**dict(line), sheet=sheet)
    # Only an `id` that was first sent for another line gets here.
    raise NotFoundError("item", item_number)


@router.delete(LINE_PATH, status_code=status.HTTP_204_NO_CONTENT)
def delete_sheet_line(
    opportunity_id: OpportunityId,
    item_number: ItemNumber,
    editor: Editor,
    session: DatabaseSession,
) -> None:
    edit = SheetEdit(lines=[NumberedLineEdit(item_number=item_number, is_removed=True)])
    editing.edit_sheet(session, editor.org_id, editor.user_id, opportunity_id, edit)
