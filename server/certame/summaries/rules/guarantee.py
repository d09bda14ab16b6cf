"""Whether the contractor posts a performance bond. A warranty or a bid bond is not one."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.statements import (
    FILLER,
    NOT_REQUIRED,
    WAIVED,
    build_demands,
    build_waivers,
)
from certame.summaries.rules.vocabulary import GAP, LONG_GAP, MUST, OF, SHORT_GAP

# What follows "garantia" in the name of a warranty or of another bond. <> is a term in months.
OTHER_KIND = (
    rf"(?:{OF} (?:proposta|participacao|manutencao|produto|be[mn]|equipamento|materia|fabrica"
    r"|objeto|servico|qualidade)|adicional|legal|estendida|tecnica|complementar|contra\b"
    r"|(?:minima )?de,? (?:no minimo,? )?<)"
)
GUARANTEE = rf"\b(?:garantias?|caucao)\b(?!(?: contratual)? {OTHER_KIND})"
# "Do objeto" and "dos serviços" do not make "garantia de execução" a warranty.
CONTRACT_GUARANTEE = (
    r"\b(?:garantias?|caucao) (?:financeira )?"
    r"(?>contratua(?:l|is)(?: d[ae] execucao)?|(?:d[aeo]|ao) contrat(?:o|acao)"
    r"|(?:d[aeo]|para(?: [ao])?|a) (?:fiel )?(?:execucao|cumprimento)(?: contratual| do contrato)?)"
    rf"\b(?! {OTHER_KIND}(?<!do objeto)(?<!servico))"
)
# The articles on the bond in Lei 14.133, Lei 8.666 and Lei 13.303.
BOND_ARTICLE = r"\bart\w*\.? (?:96|56|70)\b"
# The law allows up to 10% of the contract, and 30% for very large works.
PERCENT = r"(?:(?<![\d,])(?:0?[1-9]|10|30)(?:,\d+)? ?%|(?:dois|tres|cinco|dez) por ?cento)"
OF_CONTRACT_VALUE = r".{0,80}?(?:contrat|adjudicad|homologad|ajuste)"
# A bid bond is under article 58 of Lei 14.133, and at most 1% of the estimate.
BID_BOND = r"(?:\bart\w*\.? 58\b|pre-?habilitacao|\b1(?:,0+)? ?%.{0,50}(?:estimad|orcad))"
BOND_FORM = r"(?:modalidades|caucao em dinheiro|seguro.?garantia|fianca bancaria)"

GUARANTEE_RULE = Rule(
    FactField.REQUIRES_CONTRACT_GUARANTEE,
    keyword=r"garantia|caucao",
    wordings=(
        *build_waivers(CONTRACT_GUARANTEE, "garantia contratual"),
        Wording(
            Strength.EXPLICIT,
            "Não se exige garantia para esta contratação.",
            rf"(?:{NOT_REQUIRED}|{WAIVED}){FILLER}{GUARANTEE}"
            rf"{SHORT_GAP}(?:contrat|execucao|{BOND_ARTICLE})",
            is_waiver=True,
        ),
        Wording(
            Strength.IMPLIED,
            "Não será exigida garantia.",
            rf"(?:{NOT_REQUIRED}|{WAIVED}){FILLER}{GUARANTEE}"
            r"(?=$|[.,;]| \(?(?:para|nest[ae]|n[ao] presente|nos (?:moldes|termos)|na forma"
            r"|conforme|prevista|de que trata|art)\b)",
            is_waiver=True,
        ),
        *build_demands(CONTRACT_GUARANTEE, "garantia contratual"),
        Wording(
            Strength.IMPLIED,
            "Será exigida prestação de garantia nesta contratação.",
            rf"(?<!nao )sera exigida(?:{FILLER}{GUARANTEE}{SHORT_GAP}{BOND_ARTICLE}"
            rf"|{SHORT_GAP}prestacao d[ae] {GUARANTEE})",
        ),
        Wording(
            Strength.IMPLIED,
            "A garantia de execução corresponde a 5% do total.",
            rf"{CONTRACT_GUARANTEE}(?>{GAP}(?::|\b(?:sera|e|de|correspond\w+|equival\w+)\b))"
            rf"{GAP}{PERCENT}",
        ),
        Wording(
            Strength.IMPLIED,
            "A contratada prestará garantia de 5% do valor do contrato.",
            r"\b(?:(?:prestar|apresentar|entregar|recolher|manter|comprovar)a?|exigida|prestacao)\b"
            rf"(?>{LONG_GAP}{GUARANTEE})(?>{LONG_GAP}{PERCENT}){OF_CONTRACT_VALUE}",
        ),
        Wording(
            Strength.IMPLIED,
            "A garantia será equivalente a 3% do valor contratado.",
            rf"{GUARANTEE}{GAP}(?:correspond\w+|equival\w+|valor|percentual|sera) (?:a|de) "
            rf"{PERCENT}{OF_CONTRACT_VALUE}",
        ),
        Wording(
            Strength.WEAK,
            "A vencedora deverá prestar garantia contratual antes da assinatura.",
            rf"(?:{MUST} (?:prestar|apresentar)|prestara|apresentara|conta(?:ra)? com){FILLER}"
            rf"(?:{CONTRACT_GUARANTEE}|{GUARANTEE}{GAP}{BOND_ARTICLE})",
        ),
        Wording(
            Strength.WEAK,
            "A contratada prestará garantia em uma das modalidades da lei.",
            rf"\b(?:contratad[ao]|adjudicatari[ao]) (?:{MUST} prestar|prestara){FILLER}{GUARANTEE}"
            rf"{GAP}{BOND_FORM}",
        ),
    ),
    exclusions=(
        # Another guarantee is the last one named: "Garantia de proposta: não será exigida caução."
        rf"garantia {OTHER_KIND}(?!.*{CONTRACT_GUARANTEE})",
        BID_BOND,
        # The bonds for a very low bid and for an advance, and the cost of bonds in a budget.
        r"garantia adicional|antecipa(?!.*\bnao\b)|\bbdi\b",
        # The percentage of a fine.
        r"multa.{0,60}%|(?:deixar de|nao) (?:apresentar|prestar)\b",
    ),
    trailing_exclusions=(rf".{{0,40}}(?:fabricante|defeito|para participa|{BID_BOND})",),
)
