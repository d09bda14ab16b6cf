"""In how many days the goods are delivered. The term to perform works or services is not one."""

from certame.summaries.findings import FactField, Strength
from certame.summaries.rules.rule import Rule, Wording
from certame.summaries.rules.vocabulary import (
    DAYS,
    IS_DAYS,
    LONG_TERM_GAP,
    OF,
    SHORT_TERM_GAP,
    TERM_GAP,
    WILL_BE,
    WILL_OCCUR,
    WITHIN_DAYS,
)

DELIVERY = r"(?:entregas?|fornecimentos?)\b"
# "O objeto" is a work when it is delivered finished, or after an order to start.
OBJECT = r"objetos?(?!.{0,320}(?:mente concluid|ordem de servico))"
GOODS = (
    rf"\b(?:{OBJECT}|produtos?|materia(?:l|is)|bens|o bem|ite(?:m|ns)|mercadorias?|equipamentos?"
    r"|medicamentos?|veiculos?|generos|alimentos|insumos|pecas|moveis|mobiliarios?|maquinas?"
    r"|licencas|subscricoes)\b"
)
PURCHASE_ORDER = (
    r"(?:empenho|(?:orde(?:m|ns)|autorizacao|solicitacao|pedido) de (?:fornecimento|compra|entrega)"
    r"|requisicao|(?:emissao|recebimento|envio) d[ao] (?:pedido|solicitacao))"
)
# What else a tender has delivered within a term.
OTHER_DELIVERABLE = (
    r"(?:amostra|prototipo|catalogo|proposta|document|envelope|origina|notas? fisca|fatura"
    r"|relatorio|laudo|projeto|cronograma|planilha|plano|declarac|apolice|garantia|comprovante"
    r"|certificado|razoes|recurso|contrato\b|vias?\b|ata\b|art\b(?!\.)"
    r"|obras?\b|servicos?\b|medic(?:ao|oes))"
)
DELIVERY_TERM = rf"prazos?,? (?:\w+,? ){{0,3}}?(?:{OF}|para(?: [ao])?) {DELIVERY}"
# The subject of a sentence, unlike the complement in "após a entrega".
THE_DELIVERY = rf"(?<!apos )(?<!com )(?<!ate )(?<!para )\b[ao]s? {DELIVERY}"
# Nothing, or "dos produtos", as opposed to "dos pneus" or "dos crachás", which may be no goods.
OF_GOODS = rf"(?! {OF} (?!{GOODS}|ate|no |<))"
WILL_BE_MADE = (
    rf"(?:{WILL_BE},? (?:feit|realizad|efetuad|efetivad|concluid|parcelad|fracionad|imediat"
    rf"|integral|unic|total|(?:em|de|no|ate|conforme|mediante)\b)|{WILL_OCCUR}"
    r"|nao (?:\w+ )?(?:exceder|ultrapassar))"
)

DELIVERY_RULE = Rule(
    FactField.DELIVERY_DAYS,
    keyword=r"entreg|fornec|disponibiliz",
    wordings=(
        Wording(
            Strength.EXPLICIT,
            "O prazo máximo para a entrega é de 20 dias.",
            rf"{DELIVERY_TERM}{OF_GOODS}{IS_DAYS}",
        ),
        Wording(
            Strength.EXPLICIT,
            "Entrega: até 7 dias.",
            rf"^(?:(?:da|forma de|condicoes de) )?entrega ?[:-]{SHORT_TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.EXPLICIT,
            "Os produtos serão entregues no almoxarifado em até 15 dias.",
            rf"{GOODS}(?>{TERM_GAP}{WILL_BE} (?:\w+ e )?(?:entregue|fornecid[oa])s?\b)"
            rf"{LONG_TERM_GAP}{WITHIN_DAYS}",
        ),
        Wording(
            Strength.EXPLICIT,
            "A entrega será parcelada, em até 5 dias de cada pedido.",
            rf"{THE_DELIVERY}{OF_GOODS}(?>{TERM_GAP}{WILL_BE_MADE}){LONG_TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "O prazo de entrega dos livros é de 20 dias.",
            rf"{DELIVERY_TERM}{IS_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "Entregar os materiais no prazo de 10 dias.",
            rf"\b(?:(?:entregar|fornecer)(?:ao?)? (?:\w+ )?{GOODS}"
            rf"|(?:efetuar|realizar|fazer|far)(?:ao?)? a entrega{OF_GOODS})"
            rf"{LONG_TERM_GAP}{WITHIN_DAYS}",
        ),
        Wording(
            Strength.IMPLIED,
            "Entregar, em até 10 dias, os itens pedidos.",
            rf"\bentregar,? (?:n?[oe]m? )?{WITHIN_DAYS}{SHORT_TERM_GAP}{GOODS}",
        ),
        Wording(
            Strength.IMPLIED,
            "A empresa terá 10 dias para efetuar a entrega.",
            rf"{DAYS}(?! ante){TERM_GAP}para (?:(?:efetuar |realizar |fazer )?a )?entregar?"
            rf"(?: d?[oa]s? {GOODS}|(?=[.,;]))",
        ),
        Wording(
            Strength.IMPLIED,
            "Os pneus serão entregues em até 15 dias após a nota de empenho.",
            rf"\bentreg{LONG_TERM_GAP}{WITHIN_DAYS}[^<]{{0,90}}?{PURCHASE_ORDER}",
        ),
        Wording(
            Strength.IMPLIED,
            "A disponibilização das licenças ocorrerá em até 10 dias.",
            rf"(?:\ba disponibilizacao {OF} {GOODS}(?>{TERM_GAP}{WILL_BE_MADE})"
            rf"|{GOODS} {WILL_BE} disponibilizad){TERM_GAP}{WITHIN_DAYS}",
        ),
        Wording(
            Strength.WEAK,
            "A entrega dos livros será feita em até 20 dias.",
            rf"{THE_DELIVERY}(?>{TERM_GAP}{WILL_BE_MADE}){LONG_TERM_GAP}{DAYS}",
        ),
        Wording(
            Strength.WEAK,
            "Atender cada ordem de compra em até 3 dias, com entrega no depósito.",
            rf"\batender (?:\w+ )?{PURCHASE_ORDER}{SHORT_TERM_GAP}{WITHIN_DAYS}",
        ),
    ),
    exclusions=(
        # "O prazo de entrega das amostras", "Os documentos do veículo serão entregues"
        rf"{DELIVERY} (?:\w+ )?{OF} {OTHER_DELIVERABLE}",
        rf"(?:^|\bentregara? )(?:[oa]s? )?{OTHER_DELIVERABLE}",
        r"amostra",
        # "Constatado defeito, o novo produto será entregue em 5 dias."
        r"(?:substitu|troca|reposicao|rejei|recus|defeito|avaria|desacordo|desconform).*entreg",
        r"(?:substitu|troca|\brepor|corrig|repar)[^<]{0,80}<\w+>$",
        # "Ultrapassado o prazo de entrega em 15 dias, cabe multa."
        r"atraso|multa|ultrapassado|findo|(?:prorrogacao|dilacao) d[eo]|prorrogad[oa] (?:por|em)",
        # A threshold, not the term: "Prazos superiores a 30 dias exigem contrato."
        r"^(?!.*\b(?:nao|nunca|jamais|sem|desclassific\w+)\b).*"
        r"\b(?:superior|acima|maior|exced|ultrapass|inferior)\w*(?: a| de| que| do que)? <\w+>$",
        r"\b(?:caso|se|quando) (?:o prazo de|a) entrega|\b(?:considerad|entendid)[ao]s? aquel",
        # The reason printed beside an option of a form, which may be the unchecked one.
        r"\b(?:sim|nao), porque",
        # Steps that follow the delivery.
        r"(?:pagamento|conferencia|liquidacao)[^<:]*(?:sera|ocorrera)|pagamento:? [^<]{0,12}<",
        r"receb\w+ (?:provis|defini)",
        # "... entregues com validade de no mínimo 90 dias"
        r"(?:validade|fabricacao|garantia|vigencia|antecedencia|a cada)[^<,]{0,35}<\w+>$",
        r"\bcomunicar|empregados|funcionarios",
    ),
    trailing_exclusions=(
        r" (?:antes|de antecedencia|(?:que )?antecede|anteriores|de atraso)",
        # A term counted from the start of works or services.
        rf"(?!.*{PURCHASE_ORDER}).{{0,70}}"
        rf"(?:ordem de inicio|inicio {OF} (?:prestacao|servico))",
    ),
)
