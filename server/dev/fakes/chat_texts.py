"""The sentences of the fake chat, which answers in Portuguese only."""

from decimal import Decimal
from typing import Any

from certame.chat.sources import SourceKind

PromptSource = dict[str, Any]

NO_ANSWER = "Não encontrei isso nas suas licitações, no quadro nem no cofre."
INTRODUCTIONS = {
    SourceKind.NOTICE: "Em resumo:",
    SourceKind.NOTICE_ITEM: "Alguns itens desta licitação:",
    SourceKind.TENDER_FACT: "Segundo o edital:",
    SourceKind.TENDER_PASSAGE: "O edital diz:",
    SourceKind.REQUIRED_DOCUMENTS: "Conferi o seu cofre para esta licitação:",
    SourceKind.SEARCH_RESULT: "Encontrei estas licitações abertas:",
    SourceKind.FEED_MATCH: "Estas são as suas melhores oportunidades:",
    SourceKind.BOARD_CARD: "Estes são os próximos prazos do seu quadro:",
    SourceKind.VAULT_DOCUMENT: "Estes são os vencimentos mais próximos do seu cofre:",
}
FACT_LABELS = {
    "proposal_validity_days": "Validade da proposta",
    "delivery_days": "Prazo de entrega",
    "payment_days": "Prazo de pagamento",
    "challenge_business_days": "Antecedência para impugnar",
    "requires_attestation": "Atestado de capacidade técnica",
    "requires_balance_sheet": "Balanço patrimonial",
    "requires_bankruptcy_certificate": "Certidão de falência",
    "requires_contract_guarantee": "Garantia contratual",
    "requires_site_visit": "Visita técnica",
    "requires_sample": "Amostra",
}
REQUIREMENT_LABELS = {
    "articles_of_association": "Contrato social",
    "federal": "Certidão federal",
    "state": "Certidão estadual",
    "municipal": "Certidão municipal",
    "fgts": "FGTS",
    "cndt": "CNDT",
    "bankruptcy": "Certidão de falência",
    "balance_sheet": "Balanço patrimonial",
    "attestation": "Atestado",
}
PENDING_STATE_LABELS = {
    "missing": "não está no cofre",
    "expired": "venceu",
    "expires_before_deadline": "vence antes do fim das propostas",
}


def describe_source(source: PromptSource) -> str:
    match source["kind"]:
        case SourceKind.TENDER_FACT:
            return f"- {FACT_LABELS[source['fact']]}: **{_describe_fact_value(source)}**."
        case SourceKind.TENDER_PASSAGE:
            return f"“{source['text']}”"
        case SourceKind.NOTICE_ITEM:
            return f"- **Item {source['number']}**: {source['description']}"
        case SourceKind.REQUIRED_DOCUMENTS:
            return _describe_requirements(source["state_in_vault"])
        case SourceKind.VAULT_DOCUMENT:
            return _describe_document(source)
        case _:
            return _describe_notice(source)


def _describe_fact_value(fact: PromptSource) -> str:
    if isinstance(fact["value"], bool):
        return "há exigência" if fact["value"] else "não há exigência"
    return f"{fact['value']} dias úteis" if fact.get("business_days") else f"{fact['value']} dias"


def _describe_requirements(states: dict[str, str]) -> str:
    lines = [
        f"- **{REQUIREMENT_LABELS.get(name, 'Outro documento')}** {PENDING_STATE_LABELS[state]}."
        for name, state in states.items()
        if state in PENDING_STATE_LABELS
    ]
    return "\n".join(lines) or "Os documentos estão **em dia**."


def _describe_document(document: PromptSource) -> str:
    if "expires_at" not in document:
        return f"- **{document['title']}** não tem vencimento."
    verb = "venceu" if document["status"] == "expired" else "vence"
    return f"- **{document['title']}** {verb} em {document['expires_at']}."


def _describe_notice(notice: PromptSource) -> str:
    parts = [f"**{notice['title']}**", notice["agency"]]
    if "value_brl" in notice:
        parts.append(f"R$ {Decimal(notice['value_brl']):,.0f}".replace(",", "."))
    if "proposal_deadline" in notice:
        parts.append(f"propostas até {notice['proposal_deadline']}")
    return f"- {', '.join(parts)}."
