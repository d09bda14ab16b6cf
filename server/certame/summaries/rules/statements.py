"""The wordings that demand or waive any subject."""

from certame.summaries.findings import Strength
from certame.summaries.rules.rule import Wording
from certame.summaries.rules.vocabulary import BIDDER

IS = r"\b(?:e|sao|sera|serao|fica|ficam|ficara|esta|estao|sendo|se faz|faz-se)"
REQUIRED = r"\b(?:exigid|solicitad|necessari|obrigatori|requerid)[oa]s?\b"
OPTIONAL = r"\b(?:(?:facultativ|dispensad|desnecessari)[oa]s?|opcional|dispensavel)\b"
NEED = r"(?:a )?(?:necessidade|exigencia|obrigatoriedade|previsao)"
NOT_REQUIRED = (
    rf"\b(?:(?:nao|nem|tampouco) (?:(?:{IS} )?{REQUIRED}|(?:se )?exig(?:e|em|ir|ira|irao)\b"
    rf"|se aplica\b|(?:havera|ha) {NEED}|conta(?:ra)? com)|sem {NEED})"
)
THERE_IS_NO = r"\bnao (?:havera|ha)\b"
WAIVED = rf"(?<!nao sera )(?<!nao e )(?:{OPTIONAL}|dispensa-se)"

# The words that can stand between "será exigida" and its subject.
FILLER_WORD = (
    r"(?:[oa]s?|aos?|d[aeo]s?|n[ao]|um|uma|para|n?es[st][ae]|presente|qualquer|nenhuma?|previa"
    r"|apresenta(?:r|cao)|presta(?:r|cao)|realiza(?:r|cao)|comprovacao|comprovante|entrega|envio"
    r"|exigencia|requisitos?|documentos?|documentacao|relativ[ao]s?|fins|habilitacao"
    r"|licitantes?|interessad[oa]s?|empresas?|contratad[ao]|vencedora?"
    r"|licitacao|certame|pregao|contratacao)"
)
FILLER = rf"(?:, [^,.]{{3,70}},)?(?: {FILLER_WORD}){{0,10}} "
# The items of a list before the subject: "catálogo ou" in "não se exige catálogo ou amostra".
OTHER_ITEMS = r"(?: [a-z ,/-]{3,50}? (?:nem|ou|e|e/ou))?"
# Rejects "na visita é obrigatório crachá", where the adjective qualifies what follows it.
STATEMENT_END = (
    r"(?=$| ?[.,;()-]| (?:e|mas|porem|para|nes[st][ae]|n[ao]s?|por|pel[ao]s?|pois|em|sob|devido"
    rf"|conforme|\w+ndo|ate|(?:a|as|aos?) (?:{BIDDER}|tod[oa]s|local|sua realizacao))\b)"
)

# The rest of a label or a question, up to its answer: " do objeto (art. 41): ", " ...? ".
LABEL_END = r"(?:[a-z /]{0,40}?(?:\([^)]{0,50}\))? ?[:-]|[^?:]{0,200}\?) ?"
# An answer is followed by punctuation, a reason or the next label, and not by a subject of its own.
ANSWER_END = rf"(?:{STATEMENT_END}|(?= [a-z/ ]{{3,30}}[:?]))"
NEGATIVE_ANSWER = (
    rf"(?:{NOT_REQUIRED}|{THERE_IS_NO}|nao aplicavel|nao(?! (?:e|ser\w+|\w+ndo)\b)"
    rf"|(?:{IS} )?{OPTIONAL}){ANSWER_END}"
)
POSITIVE_ANSWER = rf"(?:sim|(?:{IS} )?{REQUIRED}){ANSWER_END}"


def build_waivers(
    subject: str, example_subject: str, strength: Strength = Strength.EXPLICIT
) -> tuple[Wording, ...]:
    """Return the wordings that waive the pattern `subject`, which matches `example_subject`."""
    patterns_by_example = {
        f"Não será exigida a apresentação de {example_subject}.": (
            rf"{NOT_REQUIRED}{OTHER_ITEMS}{FILLER}{subject}(?! (?:sera|devera|a ser)\b)"
        ),
        f"Não será necessário catálogo, laudo, {example_subject}, nem marca.": (
            rf"{NOT_REQUIRED}(?: [a-z]+){{1,4}},(?:(?: [a-z]+){{1,3}},){{0,8}}? {subject}"
            r"(?=[,.;]| (?:ou|nem) )"
        ),
        f"Não haverá {example_subject}.": rf"{THERE_IS_NO}{FILLER}{subject}{STATEMENT_END}",
        f"Fica dispensada a apresentação de {example_subject}.": rf"{WAIVED}{FILLER}{subject}",
        f"{example_subject}: não se aplica.": rf"{subject}{LABEL_END}{NEGATIVE_ANSWER}",
        f"A exigência de {example_subject}, neste pregão, fica dispensada.": (
            rf"{subject}[^.:;<]{{0,70}}? (?:nao {IS} {REQUIRED}"
            rf"|(?<!nao )(?:{IS}|carater) {OPTIONAL}){STATEMENT_END}"
        ),
        f"{example_subject} (opcional)": (
            rf"{subject} \(?(?:{OPTIONAL}|nao se aplica|nao {REQUIRED}|nao$){ANSWER_END}"
        ),
    }
    return tuple(
        Wording(strength, example, pattern, is_waiver=True)
        for example, pattern in patterns_by_example.items()
    )


def build_demands(subject: str, example_subject: str) -> tuple[Wording, ...]:
    """Return the wordings that demand the pattern `subject`, which matches `example_subject`."""
    patterns_by_example = {
        f"Será exigida a apresentação de {example_subject}.": (
            rf"(?<!nao )(?:(?:^|{IS} ){REQUIRED}|exigir-se-a|exige-se|(?<!se )exigira"
            rf"|havera {NEED}){FILLER}{subject}"
        ),
        f"{example_subject}: sim.": rf"{subject}{LABEL_END}{POSITIVE_ANSWER}",
        f"A apresentação de {example_subject} é obrigatória.": (
            rf"{subject}[^.:;<,]{{0,50}}?(?:, (?!\w+ndo)[^.:;<,]{{3,50}},|,(?= (?:de|em) carater))?"
            rf" (?<!nao )(?:{IS}|(?:de |em )?carater) (?:condicao )?"
            rf"(?:obrigatori[oa]s?|indispensavel)\b{STATEMENT_END}"
        ),
        f"{example_subject} (obrigatório)": rf"{subject} \(?(?:obrigatori[oa]s?\b|sim$)",
    }
    return tuple(
        Wording(Strength.EXPLICIT, example, pattern)
        for example, pattern in patterns_by_example.items()
    )
