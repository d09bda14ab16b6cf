from uuid import UUID

from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse

from certame.accounts.authentication import CurrentUser
from certame.accounts.links import LINK_PAGE_HEADERS, render_link_page
from certame.accounts.models import Language
from certame.accounts.schemas import Token
from certame.core.dependencies import DatabaseSession
from certame.core.schemas import NoticeId
from certame.digests import subscriptions
from certame.digests.links import OPEN_PATH, UNSUBSCRIBE_PATH, AppTarget
from certame.digests.rendering import render_unsubscribe_page
from certame.digests.schemas import AppScreen, DigestPreference, DigestPreferenceRequest

router = APIRouter(tags=["digests"])


@router.get("/me/digest")
def get_digest_preference(user: CurrentUser, session: DatabaseSession) -> DigestPreference:
    return DigestPreference(is_enabled=subscriptions.is_digest_enabled(session, user.id))


@router.put("/me/digest", status_code=status.HTTP_204_NO_CONTENT)
def set_digest_preference(
    body: DigestPreferenceRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    subscriptions.set_digest_enabled(session, user, body.is_enabled)


@router.get(OPEN_PATH, response_class=HTMLResponse)
def get_digest_link_page(
    screen: AppScreen,
    org_id: UUID | None = None,
    target_id: NoticeId | None = None,
    language: Language = Language.PORTUGUESE,
) -> HTMLResponse:
    app_url = AppTarget(screen, org_id, target_id).build_app_url()
    return HTMLResponse(render_link_page(app_url, language), headers=LINK_PAGE_HEADERS)


@router.get(UNSUBSCRIBE_PATH, response_class=HTMLResponse)
def get_unsubscribe_page(token: Token, language: Language = Language.PORTUGUESE) -> HTMLResponse:
    """Only the page's button unsubscribes, since mail scanners open links and run scripts."""
    return HTMLResponse(render_unsubscribe_page("pending", language), headers=LINK_PAGE_HEADERS)


@router.post(UNSUBSCRIBE_PATH, response_class=HTMLResponse)
def unsubscribe_from_digest(
    token: Token, session: DatabaseSession, language: Language = Language.PORTUGUESE
) -> HTMLResponse:
    """The target of that form, and of a mail program's one-click request (RFC 8058)."""
    is_found = subscriptions.disable_by_token(session, token)
    return HTMLResponse(
        render_unsubscribe_page("done" if is_found else "unknown", language),
        status.HTTP_200_OK if is_found else status.HTTP_404_NOT_FOUND,
        LINK_PAGE_HEADERS,
    )
