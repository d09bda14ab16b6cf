"""Formats the evidence of a match as sentences, in the reader's language."""

from collections.abc import Iterable

from certame.accounts.models import Language
from certame.classification.taxonomy import find_sector_for_code, get_sector_name
from certame.core.formatting import shorten_text
from certame.matching.feed_schemas import ScorePart
from certame.matching.score import Evidence, Points, compute_points
from certame.reference.cnae import format_cnae_code

MAX_KEYWORD_LENGTH = 40
TEXTS = {
    Language.PORTUGUESE: {
        "cnae_inferred": "Seu CNAE {code}, inferido do texto",
        "cnae_from_items": "Seu CNAE {code}, inferido dos itens",
        "cnae_from_keyword": "A palavra-chave encontrada vale pelo CNAE",
        "cnae_unrestricted": "Sua regra aceita qualquer atividade",
        "cnae_missing": "A atividade inferida do texto não é a da sua regra",
        "cnae_short": "seu CNAE",
        "filters_short": "atende aos filtros da sua regra",
        "keywords_found": "O texto cita {keywords} ({found_count} de {count})",
        "search_result": "Resultado da sua busca por {keywords}",
        "keywords_missing": "Nenhuma palavra-chave da regra aparece no texto",
        "keywords_unset": "Sua regra não tem palavras-chave",
        "region_hit": "Na sua região",
        "region_missing": "Fora da sua região",
        "region_unset": "Sua regra vale para todo o Brasil",
        "catalog_items": "Do seu catálogo: {names}",
        "catalog_more_items": "Do seu catálogo: {names} e mais {count}",
        "catalog_related": "É do ramo do seu catálogo, sem citar um produto dele",
        "catalog_missing": "Nenhum item parecido no seu catálogo",
        "catalog_unused": "Catálogo não comparado: os outros critérios somam 100",
        "catalog_short_one": "1 item do catálogo",
        "catalog_short": "{count} itens do catálogo",
    },
    Language.ENGLISH: {
        "cnae_inferred": "Your CNAE {code}, inferred from the text",
        "cnae_from_items": "Your CNAE {code}, inferred from the items",
        "cnae_from_keyword": "The keyword found counts for the CNAE",
        "cnae_unrestricted": "Your rule accepts any activity",
        "cnae_missing": "The activity inferred from the text is not your rule's",
        "cnae_short": "your CNAE",
        "filters_short": "passes your rule's filters",
        "keywords_found": "The text mentions {keywords} ({found_count} of {count})",
        "search_result": "A result of your search for {keywords}",
        "keywords_missing": "None of the rule's keywords is in the text",
        "keywords_unset": "Your rule has no keywords",
        "region_hit": "In your region",
        "region_missing": "Outside your region",
        "region_unset": "Your rule covers all of Brazil",
        "catalog_items": "From your catalog: {names}",
        "catalog_more_items": "From your catalog: {names} and {count} more",
        "catalog_related": "In your catalog's trade, but names none of its products",
        "catalog_missing": "No similar item in your catalog",
        "catalog_unused": "Catalog not compared: the other criteria add up to 100",
        "catalog_short_one": "1 catalog item",
        "catalog_short": "{count} catalog items",
    },
}


def build_reasons(evidence: Evidence, sectors: list[str], language: Language) -> list[str]:
    """Return a sentence for each term that has evidence."""
    texts = TEXTS[language]
    reasons = []
    if evidence.has_cnae_hit and (evidence.cnae_code or not evidence.found_keywords):
        reasons.append(_describe_cnae(evidence, sectors, language))
    if evidence.found_keywords:
        reasons.append(_describe_keywords(evidence, texts))
    if evidence.catalog_item_names:
        reasons.append(_describe_catalog(evidence, texts))
    if evidence.has_region:
        reasons.append(_describe_region(evidence, texts))
    return reasons


def build_reason_line(evidence: Evidence, language: Language) -> str:
    texts = TEXTS[language]
    phrases = []
    if evidence.has_cnae_hit and evidence.cnae_code:
        phrases.append(texts["cnae_short"])
    if not evidence.has_region_hit:
        phrases.append(texts["region_missing"].lower())
    if evidence.found_keywords:
        phrases.append(_quote_keywords(evidence.found_keywords[:1]))
    if count := evidence.catalog_item_count:
        phrases.append(
            texts["catalog_short" if count > 1 else "catalog_short_one"].format(count=count)
        )
    line = " · ".join(phrases) or texts["filters_short"]
    return line[0].upper() + line[1:]


def build_score_parts(
    evidence: Evidence, sectors: list[str], language: Language
) -> list[ScorePart]:
    texts = TEXTS[language]
    reasons = (
        _describe_cnae(evidence, sectors, language),
        _describe_keywords(evidence, texts),
        _describe_region(evidence, texts),
        _describe_catalog(evidence, texts),
    )
    earned = compute_points(*evidence.rule_terms, evidence.similarity)
    maximums = compute_points(True, 1, True, None if evidence.similarity is None else 1)
    return [
        ScorePart(term=term, points=round(points, 1), max_points=maximum, reason=reason)
        for term, points, maximum, reason in zip(
            Points._fields, earned, maximums, reasons, strict=True
        )
    ]


def _describe_cnae(evidence: Evidence, sectors: list[str], language: Language) -> str:
    texts = TEXTS[language]
    if not evidence.has_cnae_hit:
        return texts["cnae_missing"]
    if not evidence.cnae_code:
        return texts["cnae_from_keyword" if evidence.found_keywords else "cnae_unrestricted"]
    template = texts["cnae_from_items" if evidence.item_sector_id else "cnae_inferred"]
    text = template.format(code=format_cnae_code(evidence.cnae_code))
    sector = evidence.item_sector_id or find_sector_for_code(sectors, evidence.cnae_code)
    return f"{text}: {get_sector_name(sector, language.value)}" if sector else text


def _describe_keywords(evidence: Evidence, texts: dict[str, str]) -> str:
    if not evidence.found_keywords:
        return texts["keywords_missing" if evidence.keyword_count else "keywords_unset"]
    return texts["search_result" if evidence.is_saved_search else "keywords_found"].format(
        keywords=_quote_keywords(evidence.found_keywords),
        found_count=len(evidence.found_keywords),
        count=evidence.keyword_count,
    )


def _describe_region(evidence: Evidence, texts: dict[str, str]) -> str:
    if not evidence.has_region:
        return texts["region_unset"]
    return texts["region_hit" if evidence.has_region_hit else "region_missing"]


def _describe_catalog(evidence: Evidence, texts: dict[str, str]) -> str:
    if evidence.similarity is None:
        return texts["catalog_unused"]
    if not evidence.catalog_item_names:
        return texts["catalog_related" if evidence.similarity else "catalog_missing"]
    other_count = evidence.catalog_item_count - len(evidence.catalog_item_names)
    return texts["catalog_more_items" if other_count else "catalog_items"].format(
        names="; ".join(evidence.catalog_item_names), count=other_count
    )


def _quote_keywords(keywords: Iterable[str]) -> str:
    labels = (shorten_text(keyword.strip('"“”'), MAX_KEYWORD_LENGTH) for keyword in keywords)
    return ", ".join(f"“{label}”" for label in labels)
