"""PNCP's modality codes, which notices from every portal use."""

MODALITY_LABELS = {
    1: "Leilão eletrônico",
    2: "Diálogo competitivo",
    3: "Concurso",
    4: "Concorrência eletrônica",
    5: "Concorrência presencial",
    6: "Pregão eletrônico",
    7: "Pregão presencial",
    8: "Dispensa",
    9: "Inexigibilidade",
    10: "Manifestação de interesse",
    11: "Pré-qualificação",
    12: "Credenciamento",
    13: "Leilão presencial",
    14: "Inaplicabilidade da licitação",
    15: "Chamada pública",
    16: "Concorrência eletrônica internacional",
    17: "Concorrência presencial internacional",
    18: "Pregão eletrônico internacional",
    19: "Pregão presencial internacional",
    20: "Diálogo competitivo internacional",
}
UNKNOWN_MODALITY_LABEL = "Outra modalidade"

DIRECT_PURCHASE_CODES = frozenset({8, 9, 14})
# These stay open for months, and contract suppliers while they still take proposals.
STANDING_CALL_CODES = frozenset({10, 11, 12, 15})
