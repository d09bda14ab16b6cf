"""Builds what a summary stores about the tender's qualification documents."""

from certame.summaries.findings import FactField
from certame.summaries.models import TenderPage
from certame.summaries.passages import build_passage, list_page_indexes
from certame.summaries.required_documents import Qualification
from certame.summaries.schemas import PageReference, RequiredDocument, TenderFact
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.requirements import Requirement

REQUIREMENTS_BY_FIELD: dict[FactField, Requirement] = {
    FactField.REQUIRES_ATTESTATION: DocumentType.ATTESTATION,
    FactField.REQUIRES_BALANCE_SHEET: DocumentSubtype.BALANCE_SHEET,
    FactField.REQUIRES_BANKRUPTCY_CERTIFICATE: DocumentSubtype.BANKRUPTCY,
}


def build_required_documents(
    pages: list[TenderPage], qualification: Qualification, facts: list[TenderFact]
) -> list[RequiredDocument]:
    documents = [
        RequiredDocument(
            requirement=requirement,
            passage=build_passage(demands[0]),
            pages=[
                PageReference.model_validate(pages[index])
                for index in dict.fromkeys(list_page_indexes(demand)[0] for demand in demands)
            ],
        )
        for requirement, demands in qualification.demands.items()
    ]
    return apply_facts(documents, facts)


def apply_facts(
    found_documents: list[RequiredDocument], facts: list[TenderFact]
) -> list[RequiredDocument]:
    """A fact decides about its document, because it accounts for waivers and amendments."""
    documents = {document.requirement: document for document in found_documents}
    for fact in facts:
        requirement = REQUIREMENTS_BY_FIELD.get(fact.field)
        if requirement and fact.value:
            documents[requirement] = RequiredDocument(
                requirement=requirement, passage=fact.passage, pages=fact.pages
            )
        elif requirement:
            documents.pop(requirement, None)
    return list(documents.values())
