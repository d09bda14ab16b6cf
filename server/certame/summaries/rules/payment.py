"""In how many days the agency pays. The term for liquidação, which precedes it, is not added."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.vocabulary import (
    DAYS,
    IS_DAYS,
    LONG_TERM_GAP,
    OF,
    TERM_GAP,
    WILL_BE,
    WILL_OCCUR,
    WITHIN_DAYS,
)

# "Critério de julgamento: maior lance". In such a sale or concession it is the bidder who pays.
HIGHEST_BID_CRITERION = (
    r"\b(?:tipo|julgamento)\b(?:(?!menor).){0,40}maior (?:lance|oferta)\b(?!.{0,25}desconto)"
)

# The subject of a sentence, unlike the complement in "para fins de pagamento".
THE_PAYMENT = r"(?:^|(?<!r )(?<!para )(?<!apos )\b(?:os?|cujo|cada|respectivo|seu) )pagamentos?\b"
PERFORMED = r"(?:efetuad|realizad|feit|efetivad|processad|creditad|liberad|executad|pag)[oa]s?\b"
INVOICE = r"\b(?:faturas?|notas? fisca(?:l|is)|medic(?:ao|oes)|valor(?:es)?|precos?|servicos)\b"
# What the contractor pays.
CONTRACTOR_DEBT = (
    r"(?:multa|penalidade|salari|verbas|ferias|beneficio|vale|indeniz|outorga|lance\b|arrematac"
    r"|taxa|tributo|premio|franquia|sinistro|valor ofertado|diferenca|trabalhista|encargos)"
)
PAYING_BIDDER = r"(?:arrematante|concessionari[ao]|permissionari[ao]|cessionari[ao])"
TO_THE_AGENCY = (
    r"(?:guia de|\bdam\b|\bgru\b|documento de arrecadacao|aos cofres"
    r"|(?:em favor|conta) d[oa] (?:municipio|prefeitura))"
)

PAYMENT_RULE = Rule(
    FactField.PAYMENT_DAYS,
    keyword=r"\bpag|vencimento|quitad",
    wordings=(
        Wording(
            Strength.EXPLICIT,
            "O pagamento será feito por ordem bancária em até 30 dias.",
            rf"{THE_PAYMENT}(?>[^<]{{0,200}}?(?:{WILL_BE} (?:\w+ )?{PERFORMED}|{WILL_OCCUR}"
            rf"|{WILL_BE} (?=em |de |ate |no |mensal|parcelad|a vista))){LONG_TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.EXPLICIT,
            "O prazo para pagamento é de 30 dias.",
            rf"prazo (?:maximo )?(?:{OF}|para(?: [ao])?) (?:liquidacao e |\w+cao do )?pagamentos?"
            rf"{IS_DAYS}",
        ),
        Wording(
            Strength.EXPLICIT,
            "Condições de pagamento: até 28 dias.",
            rf"(?:^(?:do )?|(?:condicao|condicoes|forma) de )pagamento(?=[^<]{{0,70}}<){IS_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "A liquidação ocorre em 5 dias e o pagamento em até 10 dias.",
            rf"(?:{THE_PAYMENT}|\bcom pagamento),? (?:n?[oe]m? )?{WITHIN_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "A medição é mensal, sendo os pagamentos efetuados em até 30 dias.",
            rf"\bsendo os? pagamentos? {PERFORMED}{TERM_GAP}{WITHIN_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "O Município pagará à contratada em até 30 dias.",
            r"\b(?:pagar(?:ao?)?|(?:efetuar|realizar|providenciar|far)(?:ao?)? os? pagamentos?)\b"
            rf"{LONG_TERM_GAP}{WITHIN_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "As faturas serão pagas em 30 dias.",
            rf"{INVOICE}(?>{TERM_GAP}{WILL_BE} (?:pag|quitad)[oa]s?\b){TERM_GAP}{WITHIN_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "O órgão terá 30 dias para efetuar o pagamento.",
            rf"{DAYS}{TERM_GAP}para (?:efetuar|realizar|efetivar) o pagamento",
        ),
        Wording(
            Strength.WEAK,
            "O vencimento da fatura será em 30 dias.",
            rf"vencimento {OF} {INVOICE} (?:{WILL_BE}|{WILL_OCCUR}){TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.WEAK,
            "A nota segue para liquidação e pagamento, por ordem bancária, em até 10 dias.",
            rf"liquidacao e (?:o )?pagamento[^<]{{0,200}}?{WITHIN_DAYS}",
        ),
    ),
    exclusions=(
        # "O pagamento da multa", "Aplicada a multa, o pagamento"
        rf"\bpag\w+ (?:d?[aeo]s? )?(?:\w+ )?{CONTRACTOR_DEBT}",
        r"(?:multa|penalidade|salari|indeniz|outorga|rescis).*\bpag",
        r"\bpag\w+ (?:a|aos|d[eo]s?) (?:seus )?(?:empregados|funcionarios|trabalhadores)",
        # A card operator pays the shops of its network.
        r"(?:rede|estabelecimentos|oficinas|postos) credenciad",
        # "A vencedora pagará ao Município"
        PAYING_BIDDER,
        r"\bpagar(?:ao?)? (?:ao municipio|a prefeitura|a administracao|ao? contratante)",
        r"(?:vencedor[ae]?|contratad[ao]|licitante)s? (?:deve\w* )?(?:pagar|\w+ o pagamento)",
        # A due date that falls on a closed day moves to the next business day.
        r"(?:expediente|feriado|nao util|fi\w+ de semana|sabado|domingo).*<1b?>$",
        # Late payment, and the new term that follows a rejected invoice.
        r"atraso|(?:\berro|incorrec|irregularidade|devolu|devolvid).*\bpag",
        # Exceptions to the general term, such as the five days of Lei 8.666 for small amounts.
        r"pagamento antecipado|ultima (?:parcela|medicao)|valor\w* (?:que )?nao ultrapass",
        # The term of another step: "... mediante nota fiscal, a ser apresentada em 5 dias"
        r"(?:notificad|ser apresentad|ser emitid|ser entregue|ser encaminhad)[^<,]{0,60}<\w+>$",
        r"(?:antecedencia|a cada|validade|vigencia|prazo de entrega)[^<,]{0,25}<\w+>$",
    ),
    trailing_exclusions=(
        r" (?:antes|de antecedencia|de atraso|para (?:fins de |a )?liquidacao(?! e ))",
        rf".{{0,90}}(?:pel[ao] {PAYING_BIDDER}|(?:mediante|meio d[ae]|via) {TO_THE_AGENCY})",
        rf",? (?:n?a )?{TO_THE_AGENCY}",
        r".{0,30}(?:reapresentacao|regularizacao)",
        rf" {OF} {CONTRACTOR_DEBT}",
    ),
)
