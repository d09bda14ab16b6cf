"""E-mails that carry a token, and the web page through which their links open the app.

Mail programs do not follow `certame://` links, so an e-mail links to a page of this server.
"""

from dataclasses import dataclass
from urllib.parse import urlencode

from jinja2 import Environment, PackageLoader

from certame.accounts.models import Language, LinkKind
from certame.core.ports.mail import Email
from certame.core.settings import Settings

templates = Environment(loader=PackageLoader("certame.accounts"), autoescape=True)
LINK_PAGE_HEADERS = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"}


@dataclass(frozen=True)
class ActionContent:
    language: Language
    title: str
    message: str
    action_label: str
    footnote: str


LINK_PAGE_CONTENTS = {
    Language.PORTUGUESE: ActionContent(
        Language.PORTUGUESE,
        title="Continue no aplicativo",
        message="Toque no botão para abrir o Certame.",
        action_label="Abrir o Certame",
        footnote="Nada aconteceu? Abra este link no celular em que o Certame está instalado.",
    ),
    Language.ENGLISH: ActionContent(
        Language.ENGLISH,
        title="Continue in the app",
        message="Tap the button to open Certame.",
        action_label="Open Certame",
        footnote="Nothing happened? Open this link on the phone that has Certame installed.",
    ),
}


def build_link_email(
    settings: Settings, recipient: str, kind: LinkKind, token: str, content: ActionContent
) -> Email:
    query = urlencode({"language": content.language, "token": token})
    url = f"{settings.public_url}/links/{kind}?{query}"
    return Email(
        recipient=recipient,
        subject=content.title,
        text=f"{content.message}\n\n{content.action_label}: {url}\n\n{content.footnote}\n",
        html=_render_action(content, url),
    )


def build_app_url(kind: LinkKind, token: str) -> str:
    return f"certame://{kind}?{urlencode({'token': token})}"


def render_link_page(app_url: str, language: Language) -> str:
    return _render_action(LINK_PAGE_CONTENTS[language], app_url)


def _render_action(content: ActionContent, url: str) -> str:
    return templates.get_template("action.html").render(vars(content), url=url)
