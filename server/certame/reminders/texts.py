"""The wording of the alerts about deadlines, notice events and documents."""

from datetime import date, datetime

from certame.accounts.models import Language
from certame.alerts.drafts import AlertText, AlertTexts
from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date
from certame.notices.models import Notice, NoticeStatus

# Alerts stay in the inbox, so they state dates and never say "tomorrow".
TEMPLATES = {
    Language.PORTUGUESE: {
        "proposal_72_hours": ("Prazo em até 72 h", "Propostas até {date}"),
        "proposal_24_hours": ("Prazo em até 24 h", "Propostas até {date}"),
        "challenge_deadline": ("Prazo de impugnação", "Até {date}"),
        "estimated_challenge_deadline": (
            "Prazo de impugnação",
            "Até {date} (estimativa; confira no edital)",
        ),
        "deadline_set": ("Prazo definido", "Propostas até {date}"),
        "deadline_postponed": ("Prazo adiado", "Propostas agora até {date}"),
        "deadline_advanced": ("Prazo antecipado", "Propostas agora até {date}"),
        "resumed": ("Licitação retomada", ""),
        "challenged": ("Edital impugnado", ""),
        "suspended": ("Licitação suspensa", ""),
        "closed": ("Propostas encerradas", ""),
        "awarded": ("Resultado publicado", ""),
        "revoked": ("Licitação revogada", ""),
        "annulled": ("Licitação anulada", ""),
        "withdrawn": ("Licitação retirada do portal", ""),
        "expiry_warning": ("Documento a vencer", "Vence em {date}"),
        "expiry_day": ("Último dia de validade", "Vence em {date}. Renove no cofre."),
    },
    Language.ENGLISH: {
        "proposal_72_hours": ("Deadline within 72 h", "Proposals until {date}"),
        "proposal_24_hours": ("Deadline within 24 h", "Proposals until {date}"),
        "challenge_deadline": ("Challenge deadline", "Until {date}"),
        "estimated_challenge_deadline": (
            "Challenge deadline",
            "Until {date} (an estimate; check the notice)",
        ),
        "deadline_set": ("Deadline set", "Proposals until {date}"),
        "deadline_postponed": ("Deadline postponed", "Proposals now until {date}"),
        "deadline_advanced": ("Deadline moved earlier", "Proposals now until {date}"),
        "resumed": ("Tender resumed", ""),
        "challenged": ("Notice challenged", ""),
        "suspended": ("Tender suspended", ""),
        "closed": ("Proposals closed", ""),
        "awarded": ("Result published", ""),
        "revoked": ("Tender revoked", ""),
        "annulled": ("Tender annulled", ""),
        "withdrawn": ("Tender withdrawn from the portal", ""),
        "expiry_warning": ("Document expires soon", "Expires on {date}"),
        "expiry_day": ("Last valid day", "Expires on {date}. Renew it in the vault."),
    },
}
MONTH_ABBREVIATIONS = {
    Language.PORTUGUESE: "jan fev mar abr mai jun jul ago set out nov dez",
    Language.ENGLISH: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
}
# The details of a status event that say more than its new status.
STATUS_REASONS = ("resumed", "annulled", "withdrawn")


def build_texts(
    template_name: str, subject: str, due: date | None = None, agency: str = ""
) -> AlertTexts:
    texts = {}
    for language, templates in TEMPLATES.items():
        headline, date_template = templates[template_name]
        date_line = date_template.format(date=_format_date(due, language)) if due else ""
        texts[language] = AlertText(headline, "\n".join(filter(None, [subject, date_line, agency])))
    return texts


def build_notice_texts(template_name: str, notice: Notice, due: date | None = None) -> AlertTexts:
    return build_texts(template_name, notice.title, due, notice.agency)


def build_challenge_deadline_texts(notice: Notice, deadline: datetime) -> AlertTexts:
    if notice.is_challenge_deadline_estimated:
        last_day = get_brasilia_date(deadline)
        return build_notice_texts("estimated_challenge_deadline", notice, last_day)
    return build_notice_texts("challenge_deadline", notice, deadline)


def build_moved_deadline_texts(notice: Notice, previous_deadline: datetime | None) -> AlertTexts:
    deadline = notice.proposal_deadline
    if previous_deadline is None or deadline is None:
        return build_notice_texts("deadline_set", notice, deadline)
    template_name = "deadline_postponed" if deadline > previous_deadline else "deadline_advanced"
    return build_notice_texts(template_name, notice, deadline)


def build_status_texts(notice: Notice, status: NoticeStatus, reason: str = "") -> AlertTexts:
    if status is NoticeStatus.OPEN:
        return build_notice_texts("resumed", notice)
    return build_notice_texts(reason if reason in STATUS_REASONS else status, notice)


def _format_date(value: date, language: Language) -> str:
    if isinstance(value, datetime):
        local_time = value.astimezone(BRASILIA_TIMEZONE)
        return f"{_format_date(local_time.date(), language)}, {local_time:%H:%M} (Brasília)"
    return f"{value.day} {MONTH_ABBREVIATIONS[language].split()[value.month - 1]}"
