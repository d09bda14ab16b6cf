"""Whether qualification (habilitação) takes an attestation, a balance sheet or a certificate."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.statements import build_demands, build_waivers
from certame.summaries.rules.vocabulary import GAP, LONG_GAP, OF, SHORT_GAP

# The start of a list item, or a verb that asks for a document.
PRESENT = r"(?:^|[:;] |\b(?:apresenta\w+|minimo|menos|mediante|meio d\w+|atraves d\w+|detentor)\b)"

# "Atestado" is also a participle and the name of other certificates.
ATTESTATION = (
    r"(?<!sera )(?<!ser )(?<!mente )\batestados?\b"
    r"(?! (?:pel[oa]|medico|(?:por|do) (?:servidor|fiscal|gestor|funcionario)"
    r"|de (?:visita|vistoria|saude|antecedentes|recebimento|efetiva|obito)))"
)
TECHNICAL_ATTESTATION = (
    r"\batestados? (?:(?:e/)?ou \w+ )?(?:tecnicos?|de (?:capacidade|capacitacao|aptidao"
    r"|qualificacao|(?:bom )?desempenho|fornecimento|responsabilidade)(?: tecnic[ao])?)\b"
)
TECHNICAL_QUALIFICATION = (
    r"\b(?:qualificacao|habilitacao|capacidade) tecnica\b"
    r"(?!.(?:profissional|adicional|especifica|complementar))"
)
FINANCIAL_QUALIFICATION = (
    r"\b(?:qualificacao|habilitacao) (?:tecnica (?:e|ou|nem) )?economic[oa][ e-]{1,3}financeira\b"
)
BALANCE_SHEET = (
    r"\b(?:balancos? patrimonia(?:l|is)|demonstracoes contabeis"
    r"|(?<!em )balanco(?=[.;]| e (?:as )?demonstra| d[oe]s? (?:\w+ )?ultimo))\b"
)
BANKRUPTCY = r"(?:falencias?|falimentar(?:es)?)\b"
CERTIFICATE = r"\b(?:certid(?:ao|oes)|negativa|cnd)\b"
BANKRUPTCY_CERTIFICATE = rf"{CERTIFICATE} (?:\w+ ){{0,6}}{BANKRUPTCY}"

ATTESTATION_RULE = Rule(
    FactField.REQUIRES_ATTESTATION,
    keyword=r"atestado|aptidao|(?:cao|capacidade) tecnica",
    wordings=(
        *build_waivers(
            rf"(?:{TECHNICAL_ATTESTATION}|\batestados?(?=[.;]| para\b))", "atestado técnico"
        ),
        *build_waivers(TECHNICAL_QUALIFICATION, "qualificação técnica", Strength.IMPLIED),
        *build_demands(TECHNICAL_ATTESTATION, "atestado técnico"),
        Wording(
            Strength.IMPLIED,
            "a) Ao menos um atestado de capacidade técnica;",
            rf"{PRESENT}{SHORT_GAP}{TECHNICAL_ATTESTATION}",
        ),
        Wording(
            Strength.IMPLIED,
            "Atestado emitido por pessoa jurídica de direito público ou privado.",
            rf"{ATTESTATION}{GAP}\bpor (?:pessoas? juridica|orgaos? |entidade|empresa)",
        ),
        Wording(
            Strength.IMPLIED,
            "Atestado que comprove o fornecimento de bens semelhantes.",
            rf"{ATTESTATION}(?>{GAP}\b(?:comprov|demonstr)){GAP}"
            r"(?:execu|fornec|prest|aptid|desempenh|experien)",
        ),
        Wording(
            Strength.IMPLIED,
            "A aptidão será comprovada por meio de certidões ou atestados.",
            r"(?:aptidao|capaci\w+ (?:tecnic|operacional)|experiencia|acervo tecnico)"
            rf"{LONG_GAP}\b(?:por|mediante|atraves|acompanhad\w+) .{{0,50}}?{ATTESTATION}",
        ),
        Wording(
            Strength.IMPLIED,
            "Comprovação de aptidão por declaração de pessoa jurídica.",
            rf"comprovacao de (?:aptidao|capacidade tecnica){LONG_GAP}pessoas? juridica",
        ),
    ),
    exclusions=(
        # General rules on whose attestations count, which templates keep when none is asked for.
        r"consorci|subcontratad|cooperativa|(?:exceto|salvo).{0,30}atestado",
        # The title of a blank form, and the attestation that the agency issues after the contract.
        r"(?:modelo d[eo]|emitira?|fornecera) atestado",
    ),
    trailing_exclusions=(r".{0,20} pode\w* ser apresentad", r"s? estrangeir"),
)

BALANCE_SHEET_RULE = Rule(
    FactField.REQUIRES_BALANCE_SHEET,
    keyword=r"balanco|contabeis|financeira",
    wordings=(
        *build_waivers(BALANCE_SHEET, "balanço patrimonial"),
        *build_demands(BALANCE_SHEET, "balanço patrimonial"),
        Wording(
            Strength.IMPLIED,
            "Cópia do balanço patrimonial dos dois últimos exercícios.",
            rf"{BALANCE_SHEET}.{{0,200}}?(?:ultimos?|exigive)",
        ),
        Wording(
            Strength.IMPLIED,
            "A licitante apresentará o balanço patrimonial registrado.",
            rf"{PRESENT} ?(?:(?:copia|{OF}|os?|seu) ){{0,3}}balancos? patrimonia",
        ),
        *build_waivers(FINANCIAL_QUALIFICATION, "habilitação econômico-financeira", Strength.WEAK),
    ),
    exclusions=(
        # Rules for one kind of bidder.
        r"^(?!.*(?:inclusive|mesmo|ainda que)).*(?:microempre|pequeno porte|\bmei\b|\bepp\b)",
        r"cooperativa|consorci|balanco de abertura|enquadramento",
    ),
)

BANKRUPTCY_CERTIFICATE_RULE = Rule(
    FactField.REQUIRES_BANKRUPTCY_CERTIFICATE,
    keyword=r"falencia|falimentar|financeira",
    wordings=(
        *build_waivers(BANKRUPTCY_CERTIFICATE, "certidão de falência"),
        *build_demands(BANKRUPTCY_CERTIFICATE, "certidão de falência"),
        Wording(
            Strength.IMPLIED,
            "b) Certidão negativa de recuperação judicial e falência;",
            rf"{CERTIFICATE}{GAP}{BANKRUPTCY}",
        ),
        Wording(
            Strength.IMPLIED,
            "Prova de que não há pedido de falência, mediante certidão do distribuidor.",
            rf"{BANKRUPTCY}{GAP}(?:mediante|meio de|atraves de) {CERTIFICATE}",
        ),
        *build_waivers(FINANCIAL_QUALIFICATION, "habilitação econômico-financeira", Strength.WEAK),
    ),
    exclusions=(r"nao poder\w+ (?:participar|disputar)",),
)
