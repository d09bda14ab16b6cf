from functools import partial

from fastapi import APIRouter, BackgroundTasks, Request
from fastapi.responses import HTMLResponse

from certame.accounts import auth_sessions, email_sign_in, service
from certame.accounts.authentication import AuthSessionId, CurrentUser, OptionalAuthSessionId
from certame.accounts.client_limit import CLIENT_LIMIT
from certame.accounts.links import LinkKind, render_link_page, send_link_email
from certame.accounts.models import Language
from certame.accounts.schemas import (
    EmailLinkRequest,
    EmailTokenRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    Token,
    TokenPair,
    UserResponse,
    UserUpdateRequest,
)
from certame.core.dependencies import AppServices, DatabaseSession, run_external_call

router = APIRouter(tags=["accounts"])


@router.post("/auth/sign-up", status_code=201, dependencies=CLIENT_LIMIT)
def sign_up(body: SignUpRequest, session: DatabaseSession, services: AppServices) -> TokenPair:
    return service.sign_up(session, services.settings, body)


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
    body: EmailLinkRequest,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
    tasks: BackgroundTasks,
) -> None:
    email = email_sign_in.create_magic_link_email(session, services.settings, body)
    tasks.add_task(run_external_call, request, partial(send_link_email, services.mailer, email))


@router.post("/auth/magic-link/consume")
def consume_magic_link(
    body: EmailTokenRequest,
    auth_session_id: OptionalAuthSessionId,
    session: DatabaseSession,
    services: AppServices,
) -> TokenPair:
    return email_sign_in.consume_magic_link(session, services.settings, body.token, auth_session_id)


@router.post("/auth/password-reset", status_code=204, dependencies=CLIENT_LIMIT)
def send_password_reset_link(
    body: EmailLinkRequest,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
    tasks: BackgroundTasks,
) -> None:
    if email := email_sign_in.create_password_reset_email(session, services.settings, body):
        # Sent after the response, whose timing would otherwise reveal a registered address.
        tasks.add_task(run_external_call, request, partial(send_link_email, services.mailer, email))


@router.post("/auth/password-reset/consume")
def reset_password(
    body: PasswordResetRequest, session: DatabaseSession, services: AppServices
) -> TokenPair:
    return email_sign_in.reset_password(session, services.settings, body)


@router.get("/links/{kind}", response_class=HTMLResponse)
def get_link_page(
    kind: LinkKind, token: Token, language: Language = Language.PORTUGUESE
) -> HTMLResponse:
    headers = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"}
    return HTMLResponse(render_link_page(kind, token, language), headers=headers)


@router.get("/me")
def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
def update_account(body: UserUpdateRequest, user: CurrentUser) -> UserResponse:
    return service.update_user(user, body)


@router.put("/me/password", status_code=204)
def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    auth_session_id: AuthSessionId,
    session: DatabaseSession,
) -> None:
    service.change_password(session, user, auth_session_id, body)
