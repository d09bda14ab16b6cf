"""Formats agenda entries as calendar events, in the user's language."""

from certame.accounts.models import Language
from certame.agenda.icalendar import Event
from certame.agenda.schemas import AgendaEntry, AgendaKind
from certame.board.models import Stage

LABELS = {
    Language.PORTUGUESE: {
        "proposal_deadline": "Propostas",
        "session": "Sessão",
        "challenge_deadline": "Impugnação",
        "estimated_challenge_deadline": "Impugnação (data estimada)",
        "document_expiry": "Último dia de validade",
        "task": "Tarefa",
        "contract_end": "Fim do contrato",
        "register_end": "Fim da ata",
        "assignee": "Responsável",
    },
    Language.ENGLISH: {
        "proposal_deadline": "Proposals",
        "session": "Session",
        "challenge_deadline": "Challenge",
        "estimated_challenge_deadline": "Challenge (estimated date)",
        "document_expiry": "Last valid day",
        "task": "Task",
        "contract_end": "Contract ends",
        "register_end": "Price register ends",
        "assignee": "Assignee",
    },
}


def build_event(entry: AgendaEntry, language: Language) -> Event:
    labels = LABELS[language]
    description_lines = (
        entry.title if entry.task_title else None,
        " · ".join(filter(None, (entry.agency, entry.unit_name))),
        entry.assignee_name and f"{labels['assignee']}: {entry.assignee_name}",
        entry.legal_name,
    )
    return Event(
        # Independent of the date and the title, so that a calendar app updates the event.
        uid=f"{entry.id.replace(':', '-')}@certame",
        start=entry.due_at or entry.due_date,
        summary=f"{get_entry_label(entry, language)}: {entry.task_title or entry.title}",
        description="\n".join(filter(None, description_lines)),
    )


def get_entry_label(entry: AgendaEntry, language: Language) -> str:
    return LABELS[language][_get_label_key(entry)]


def _get_label_key(entry: AgendaEntry) -> str:
    if entry.kind is AgendaKind.PROPOSAL_DEADLINE and entry.stage is Stage.SUBMITTED:
        return "session"
    if entry.kind is AgendaKind.CHALLENGE_DEADLINE and entry.due_at is None:
        return "estimated_challenge_deadline"
    return entry.kind
