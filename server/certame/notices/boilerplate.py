"""Removes the legal formulas around what a notice buys.

The patterns run on lowercase text without accents.
"""

import re

from certame.notices.casing import WORD_PATTERN, fold_letters

PURCHASE = (
    r"a?q?uis?ic(?:ao|oes)\w*|aq(?:uis)?(?=\.)|contratac\w+|compras?|fornecimento|credenciamento"
)
PURPOSE = r"para(?: fins)?|visando|objetivando|com vistas?|com [ao] (?:finalidade|objetivo)"
PROCEDURE = (
    r"pregao|concorrencia|dispensa|inexigibilidade|licitacao|certame|chamamento|chamada public[ao]"
    r"|(?:processo|procedimento) (?:licitatorio|administrativo)"
    r"|processo(?= (?:para|destinado|referente|de (?:compra|aquisic|contratac|registro|dispensa)))"
)
SUPPLIER = r"empresas?|pessoas?|firmas?|prestador\w*|fornecedor\w*"

# Words that say nothing about the purchase when they open an object.
OPENING_WORDS = (
    r"[ao]s?|aos?|e|e/ou|uma?|d[aeo]s?|n[ao]s?|em|[dn]?es[st][ae]|se|como|0?1 ?\(?uma?\)?",
    r"presente(?: (?:termo(?: de referencia)?|edital|aviso|instrumento|proce\w+|contrato))?",
    r"(?:por )?(?:objet(?:iv)?o|finalidade)|constitu\w+|tem|visa|consiste|compreende|objetiva",
    r"trata|refere|destina|referentes?|relativ[ao]s?|destinad[ao]s?|solicit\w+|abertura(?= de pr)",
    r"(?:formaliz|form|realiz|implant)acao(?= d[eo] (?:sistema de )?(?:ata|registro|pregao|licit))",
    r"\d(?:\.\d)*(?=\.? (?:do objeto|[ao] |constitui|aquisi|contrata|registro|pregao))|\d+(?= - )",
    r"(?:termo de referencia|instrumento(?: de contrato)?|edital)(?=,? (?:tem|visa|e|a|o) )",
    r"consignad[ao] em ata|(?:contendo o |tipo )?menor preco(?: (?:unitario|global|por \w+))*",
    r"despesas?(?= refer)|(?<=ao )pagamento",
    r"estabelecer (?:as )?(?:condicoes|diretrizes|requisitos)",
    r"(?:escolha|selecao|obtencao)(?= d\w+ (?:melhor|proposta|empresa|pessoa))",
    r"melhor(?:es)?|propostas?|mais vantajosas?(?: para a administracao(?: publica)?)?",
    r"(?:(?:sistema|ata)s? (?:de )?)?registr(?:os?|ar) (?:formal )?(?:d?[eo]s? )?precos?|s?rp",
    rf"(?:{PROCEDURE})(?: (?:eletronic[ao]|presencial|public[ao]))*",
    # "Fornecimento e instalação de portas" is kept whole.
    rf"(?:{PURCHASE})(?!(?:,| e| com) (?!{PURCHASE})(?:\w+(?:cao|gem)|transporte|entrega)\b)",
    rf"adquirir|contratar|fornecer|{PURPOSE}|sob demanda|de forma",
    r"(?:futur|parcelad|imediat|continu|continuad|diret|indiret|fracionad)[ao]s?",
    r"(?:compartilhad|centralizad|unificad)[ao]s?|conjunta|anual|urgente",
    r"eventua(?:l|is)|possive(?:l|is)|emergencial|integral|corporativo",
    rf"{SUPPLIER}|servicos?(?= de (?:empresa|pessoa))|instituicao(?= especializada)",
    r"(?:esp\w{3,5}i[sz]a?d|juridic|qualificad|habilitad|capacitad|idone|apt|interessad)[ao]s?",
    r"(?:(?<=pessoa )|(?<=pessoas )|(?<=ou ))fisicas?|(?<=empresa )tecnica|ou|de direito privado",
    r"ramo(?: pertinente)?|(?<=[dn]a )area|com(?= fornecimento de (?!mater|mao|tod|peca|equip))",
    rf"(?:por(?: meio)?|pelo|atraves|via)(?=(?: d[eo])? (?:{PROCEDURE}|(?:sistema de )?registro))",
    r"(?:(?:pe(?: \w{3})?|processo|edital)\W+)?"
    r"(?:n\S{0,2} ?)?\d[\d.]*/(?:20)?2\d(?:-\d+)?(?= ?[–-]? [a-z])",
    r"(?:engenharia|construcao civil)(?: civil| eletrica)?(?: (?:e|ou|e/ou) arquitetura)?"
    rf"(?=,? (?:{PURPOSE}|especializada|com|sob|devidamente|na prestacao)\b)",
    r"prestacao(?! de contas)|prestar",
    r"(?:execucao|executar|realizacao|realizar)"
    r"(?=(?: \w+){0,2}? (?:servico|obra|reforma|construcao|pavimentacao|manutencao)"
    r"|,? (?:sob|por|pelo|em regime|com)\b)",
    r"(?:obras?|servicos?(?= (?:comu[mn]s? )?de engenharia))(?: comu[mn]s?)?(?: de engenharia)?"
    rf"(?= (?:de|{PURPOSE}) (?:a )?(?:\w+cao|reforma|recapeamento)\b)",
)
OPENING_WORD_PATTERN = re.compile(
    # The longer phrases come last in OPENING_WORDS, and must be tried first.
    rf"\W*(?:{'|'.join(reversed(OPENING_WORDS))})(?: ?\(\w{{1,3}}\)| s\b)?(?!\w|-(?!se\b)\w)"
)
# A remark between the opening words, such as ", pelo prazo de 12 meses,".
ASIDE_PATTERN = re.compile(
    r"[ ,]*(?:\([^)]{1,90}\)(?=,? (?:para|de|n[ao]|em|visando)\b)"
    r"|(?:por|pel[ao]|sob|com|sem|atraves|mediante|via|modalidade|forma|tipo|carater|regime"
    r"|\w+amente|\w+[lr]mente|autorizad\w+|seguradora\w*)\b.{0,220}?"
    rf"(?=, d[aeo]s? (?!lei|acordo)| de (?:{SUPPLIER})\b|\b(?:aquisic|contratac|prestacao)"
    rf"| (?:{PURPOSE}) (?:[ao] )?(?:\w+cao|futur|eventu|forneci|reforma|servico|realizar|prestar)))"
)
# Legal references, terms and the requesting department: never part of what is bought.
CLOSINGS = (
    r"conforme|de acordo com|em conformidade|nos (?:termos|moldes)|segundo [ao]s? |na forma d",
    r"(?:nas|com as|observad[ao]s [ao]s|cujas) (?:condic|especific|quantid)",
    r"(?:pelo|por um|para o|durante o) (?:periodo|prazo)|durante o (?:exercicio|ano)",
    r"(?:de forma|com entregas?) parcelad|sob demanda|(?:sob|em|no|pelo) (?:o )?regime de empreit",
    r"(?:pelo|mediante|via|sob o|(?:por meio|atraves) d[eo]) (?:(?:sistema de )?registro|pregao)",
    r"a fim de|com (?:vistas|[ao] (?:finalidade|objetivo|intuito))|visando|objetivando",
    r"(?:para|destinad[ao]s?|que) (?:aos? |[ao]s? )?(?:atend\w+|suprir) (?:d?[aeo]s? )?"
    r"(?:diversas )?(?:necessidade|demanda|solicitac|secretaria)",
    r"(?:para|destinad[ao]s? a) atender\b|em atendimento\b|atendendo\b|de interesse d",
    r"com recursos|por menor preco|do tipo menor",
)
CLOSING_PATTERN = re.compile(rf"[ ,(](?:{'|'.join(CLOSINGS)})|\. (?<=[a-z]{{4}}[aeolmrs)]\. )")
MIN_SUBJECT_LENGTH = 3


def remove_opening(text: str) -> str:
    """Return `text` from its first informative word, or all of it if it has none."""
    folded_text = fold_letters(text)
    start = 0
    while match := OPENING_WORD_PATTERN.match(folded_text, start) or (
        ASIDE_PATTERN.match(folded_text, start) if start else None
    ):
        start = match.end()
    has_subject = WORD_PATTERN.search(text, start) and not CLOSING_PATTERN.match(
        f" {folded_text[start:].lstrip(' ,')}"
    )
    return re.sub(r"^\W+", "", text[start:] if has_subject else text)


def remove_closing(text: str) -> str:
    closing = CLOSING_PATTERN.search(fold_letters(text), MIN_SUBJECT_LENGTH)
    return text[: closing.start()] if closing else text
