from fastapi import APIRouter, BackgroundTasks, Request
from fastapi.responses import HTMLResponse

from certame.accounts import auth_sessions, email_sign_in, service
from certame.accounts.authentication import AuthSessionId, CurrentUser, OptionalAuthSessionId
from certame.accounts.client_limit import CLIENT_LIMIT
from certame.accounts.email_queue import send_new_email
from certame.accounts.email_tokens import ACCOUNT_EMAIL_HANDLER, request_link
from certame.accounts.links import LINK_PAGE_HEADERS, build_app_url, render_link_page
from certame.accounts.models import Language, LinkKind
from certame.accounts.schemas import (
    EmailLinkRequest,
    EmailTokenRequest,
    LinkPreview,
    MagicLinkRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    Token,
    TokenPair,
    UserEdit,
    UserResponse,
)
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.edits import EDIT_RESPONSES

router = APIRouter(tags=["accounts"])


@router.post("/auth/sign-up", status_code=201, dependencies=CLIENT_LIMIT)
def sign_up(
    body: SignUpRequest,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
    tasks: BackgroundTasks,
) -> TokenPair:
    tokens, email = service.sign_up(session, services.settings, body)
    tasks.add_task(send_new_email, request, ACCOUNT_EMAIL_HANDLER, email.id)
    return tokens


@router.post("/auth/sign-in", dependencies=CLIENT_LIMIT)
def sign_in(body: SignInRequest, session: DatabaseSession, services: AppServices) -> TokenPair:
    return service.sign_in(session, services.settings, body)


@router.post("/auth/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, services: AppServices
) -> TokenPair:
    return auth_sessions.refresh_auth_session(session, services.settings, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    auth_sessions.end_auth_session(session, body.refresh_token)


@router.post("/auth/magic-link", status_code=204, dependencies=CLIENT_LIMIT)
def send_magic_link(
    body: EmailLinkRequest, request: Request, session: DatabaseSession, tasks: BackgroundTasks
) -> None:
    email = request_link(session, LinkKind.MAGIC_LINK, body.email, body.language)
    tasks.add_task(send_new_email, request, ACCOUNT_EMAIL_HANDLER, email.id)


@router.post("/auth/magic-link/consume")
def consume_magic_link(
    body: MagicLinkRequest,
    auth_session_id: OptionalAuthSessionId,
    session: DatabaseSession,
    services: AppServices,
) -> TokenPair:
    return email_sign_in.consume_magic_link(session, services.settings, body, auth_session_id)


@router.post("/auth/password-reset", status_code=204, dependencies=CLIENT_LIMIT)
def send_password_reset_link(
    body: EmailLinkRequest, request: Request, session: DatabaseSession, tasks: BackgroundTasks
) -> None:
    email = request_link(session, LinkKind.PASSWORD_RESET, body.email, body.language)
    tasks.add_task(send_new_email, request, ACCOUNT_EMAIL_HANDLER, email.id)


@router.post("/auth/password-reset/consume")
def reset_password(
    body: PasswordResetRequest, session: DatabaseSession, services: AppServices
) -> TokenPair:
    return email_sign_in.reset_password(session, services.settings, body)


@router.post("/auth/link-preview")
def preview_link(
    body: EmailTokenRequest, auth_session_id: OptionalAuthSessionId, session: DatabaseSession
) -> LinkPreview:
    return email_sign_in.preview_link(session, body.token, auth_session_id)


@router.get("/links/{kind}", response_class=HTMLResponse)
def get_link_page(
    kind: LinkKind, token: Token, language: Language = Language.PORTUGUESE
) -> HTMLResponse:
    page = render_link_page(build_app_url(kind, token), language)
    return HTMLResponse(page, headers=LINK_PAGE_HEADERS)


@router.get("/me")
def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me", responses=EDIT_RESPONSES)
def update_account(body: UserEdit, user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return service.update_user(session, user, body)


@router.put("/me/password", status_code=204)
def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    auth_session_id: AuthSessionId,
    session: DatabaseSession,
) -> None:
    service.change_password(session, user, auth_session_id, body)


@router.post("/me/email-verification", status_code=204)
def send_verification_link(
    user: CurrentUser, request: Request, session: DatabaseSession, tasks: BackgroundTasks
) -> None:
    email = request_link(session, LinkKind.EMAIL_VERIFICATION, user.email, user.language)
    tasks.add_task(send_new_email, request, ACCOUNT_EMAIL_HANDLER, email.id)


@router.post("/me/email-verification/consume")
def verify_email(
    body: EmailTokenRequest, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    email_sign_in.verify_email(session, user, body.token)
    return UserResponse.model_validate(user)
