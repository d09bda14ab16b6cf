from typing import Literal

from jinja2 import ChoiceLoader, Environment, PackageLoader, select_autoescape

from certame.accounts.dates import format_date
from certame.accounts.models import Language, User
from certame.core.clock import get_today
from certame.core.ports.mail import Email
from certame.core.settings import Settings
from certame.digests.content import OrganizationDigest
from certame.digests.links import build_unsubscribe_url
from certame.digests.sections import build_sections
from certame.digests.texts import TEXTS

templates = Environment(
    loader=ChoiceLoader([PackageLoader("certame.digests"), PackageLoader("certame.accounts")]),
    autoescape=select_autoescape(),
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_digest_email(
    settings: Settings, user: User, digests: list[OrganizationDigest], unsubscribe_token: str
) -> Email:
    language, texts = user.language, TEXTS[user.language]
    title = texts["title"].format(date=format_date(get_today(), language))
    summary = _format_summary(digests, texts)
    unsubscribe_url = build_unsubscribe_url(settings, unsubscribe_token, language)
    context = {
        "language": language,
        "texts": texts,
        "title": title,
        "summary": summary,
        "organizations": [(entry.legal_name, build_sections(entry, language)) for entry in digests],
        "build_url": lambda target: target.build_web_url(settings, language),
        "unsubscribe_url": unsubscribe_url,
    }
    return Email(
        recipient=user.email,
        subject=f"{title}: {summary}",
        text=templates.get_template("digest.txt").render(context),
        html=templates.get_template("digest.html").render(context),
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            "Auto-Submitted": "auto-generated",
        },
    )


def render_unsubscribe_page(
    state: Literal["pending", "done", "unknown"], language: Language
) -> str:
    texts = TEXTS[language]
    return templates.get_template("unsubscribe.html").render(
        language=language,
        title=texts[f"{state}_title"],
        message=texts[f"{state}_message"],
        action_label=texts["unsubscribe"] if state == "pending" else None,
    )


def _format_summary(digests: list[OrganizationDigest], texts: dict[str, str]) -> str:
    counts = {
        "match_count": sum(digest.match_count for digest in digests),
        "entry_count": sum(digest.entry_count for digest in digests),
        "alert_count": sum(digest.alert_count for digest in digests),
    }
    return ", ".join(
        texts[f"{key}_one" if count == 1 else key].format(count=count)
        for key, count in counts.items()
        if count
    )
