"""Formats a stored alert in the current language of its recipient."""

from dataclasses import dataclass

from certame.accounts.dates import format_date, format_instant
from certame.accounts.models import Language
from certame.alerts.drafts import AlertContent
from certame.alerts.models import Alert

# Each template is a headline and a date line. Alerts stay in the inbox, so they state dates and
# never say "tomorrow". Stored alerts name these keys, so none can be renamed or removed.
TEMPLATES = {
    Language.PORTUGUESE: {
        "new_match": ("Nova licitação: {score} pontos", ""),
        "share": ("{actor} compartilhou uma licitação", ""),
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
        "deadline_removed": ("Prazo retirado pelo órgão", ""),
        "file_added": ("Novo arquivo", ""),
        "file_replaced": ("Arquivo substituído", ""),
        "files_added": ("Novos arquivos", ""),
        "resumed": ("Licitação retomada", ""),
        "challenged": ("Edital impugnado", ""),
        "suspended": ("Licitação suspensa", ""),
        "closed": ("Propostas encerradas", ""),
        "awarded": ("Resultado publicado", ""),
        "outcome_won": ("Sua empresa venceu: confirme", ""),
        "outcome_lost": ("Outro fornecedor venceu: confirme", ""),
        "outcome_changed": ("O resultado mudou", ""),
        "outcome_value": ("Valor homologado diferente do cartão", ""),
        "revoked": ("Licitação revogada", ""),
        "annulled": ("Licitação anulada", ""),
        "withdrawn": ("Licitação retirada do portal", ""),
        "task_due": ("Prazo de tarefa", "Até {date}"),
        "contract_end": ("Contrato a vencer", "Vigência até {date}"),
        "register_end": ("Ata a vencer", "Vigência até {date}"),
        "expiry_warning": ("Documento a vencer", "Vence em {date}"),
        "expiry_day": ("Último dia de validade", "Vence em {date}. Renove no cofre."),
        "expired": ("Documento vencido", "Venceu em {date}. Renove no cofre."),
    },
    Language.ENGLISH: {
        "new_match": ("New tender: {score} points", ""),
        "share": ("{actor} shared a tender", ""),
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
        "deadline_removed": ("Deadline removed by the agency", ""),
        "file_added": ("New file", ""),
        "file_replaced": ("File replaced", ""),
        "files_added": ("New files", ""),
        "resumed": ("Tender resumed", ""),
        "challenged": ("Notice challenged", ""),
        "suspended": ("Tender suspended", ""),
        "closed": ("Proposals closed", ""),
        "awarded": ("Result published", ""),
        "outcome_won": ("Your company won: confirm", ""),
        "outcome_lost": ("Another supplier won: confirm", ""),
        "outcome_changed": ("The result changed", ""),
        "outcome_value": ("Awarded value differs from the card", ""),
        "revoked": ("Tender revoked", ""),
        "annulled": ("Tender annulled", ""),
        "withdrawn": ("Tender withdrawn from the portal", ""),
        "task_due": ("Task due", "Until {date}"),
        "contract_end": ("Contract ends soon", "In force until {date}"),
        "register_end": ("Price register ends soon", "In force until {date}"),
        "expiry_warning": ("Document expires soon", "Expires on {date}"),
        "expiry_day": ("Last valid day", "Expires on {date}. Renew it in the vault."),
        "expired": ("Document expired", "Expired on {date}. Renew it in the vault."),
    },
}
DELETED_ACTOR_NAMES = {Language.PORTUGUESE: "Um ex-membro", Language.ENGLISH: "A former member"}


@dataclass(frozen=True)
class AlertText:
    headline: str
    subject: str
    details: str
    organization_name: str

    @property
    def title(self) -> str:
        return f"{self.headline} · {self.organization_name}"

    @property
    def body(self) -> str:
        return _join_lines(self.subject, self.details)


def format_alert(alert: Alert) -> AlertText:
    content = AlertContent.model_validate(alert.content)
    language = alert.recipient_language
    if content.template is None:
        return AlertText(
            content.headline, content.subject, content.details, alert.organization_name
        )
    headline, date_line = TEMPLATES[language][content.template]
    actor_name = alert.actor_name or DELETED_ACTOR_NAMES[language]
    due_text = _format_due(content, language)
    return AlertText(
        headline=headline.format(score=content.score, actor=actor_name),
        subject=content.subject,
        details=_join_lines(due_text and date_line.format(date=due_text), content.details),
        organization_name=alert.organization_name,
    )


def _join_lines(*lines: str) -> str:
    return "\n".join(filter(None, lines))


def _format_due(content: AlertContent, language: Language) -> str:
    if content.due_at:
        return f"{format_instant(content.due_at, language)} (Brasília)"
    return format_date(content.due_date, language) if content.due_date else ""
