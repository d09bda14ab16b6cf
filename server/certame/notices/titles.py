"""Derives a short title from a notice's object, because no portal has a title field.

The patterns run on lowercase text without accents.
"""

import re

from certame.notices.casing import (
    WORD_PATTERN,
    capitalize_first,
    fold_letters,
    format_sentence,
    is_common_word,
)

MAX_TITLE_LENGTH = 100
MIN_SHORTENED_LENGTH = 30
MAX_EXAMINED_LENGTH = 700

ARTICLE = r"(?:(?:[ao]s?|uma?) )?"
PURPOSE = (
    r"(?:para(?: fins de)?|visando|objetivando|com vistas?|destinad[ao]s?|referentes?|relativ[ao]s?"
    r"|com [ao] (?:finalidade|objetivo) de)(?: aos?)?"
)
PROCEDURE = (
    r"(?:(?:sistema|ata)s? de )?registros? (?:formal )?(?:de )?precos?(?: corporativo)?|s?rp"
    r"|pregao(?: eletronico| presencial)?|concorrencia(?: eletronica| publica)?"
    r"|dispensa(?: eletronica| de licitacao)+|inexigibilidade(?: de licitacao)?|licitacao"
    r"|(?:processo|procedimento) (?:licitatorio|administrativo)|chama(?:mento|da) public[ao]"
)
PURCHASE = (
    r"a?quisic\w+|aq(?:uis)?\.|contratac\w+|compras?|fornecimento|adquirir|contratar|fornecer"
)
SUPPLIER = (
    r"(?:empresa|pessoa|prestador|fornecedor|firma)(?:e?s| ?\(e?s\))?"
    r"(?:,? (?:e/ou |ou |e )?(?:(?:especiali[sz]ad|juridic|fisic|qualificad|habilitad|capacitad"
    r"|prestador|fornecedor|idone|apt|interessad|terceirizad)[ao]?(?:s| ?\(s\))?|pessoas?"
    r"|devidamente|individual|profissional(?: autonomo)?|de direito privado"
    r"|(?:de|em|[nd]a area de|[nd]o ramo d[ea]) (?:engenharia|construcao civil)"
    r"(?: civil| eletrica| (?:e|ou|e/ou) arquitetura)?|[nd]o ramo(?: pertinente)?))*"
)
OPENINGS = (
    r"\[[^\]]{1,60}\]",
    r"(?:\d+(?:\.\d+)+\.?|\d+\.) (?=[ao] |constitui|aquisi|contrata|registro)",
    r"(?:do )?objeto ?[:–-]",
    r"(?:[ao] presente|est[ae]|ess[ae]|[ao] (?:objet|licit|pregao))\w*\b.{0,120}?"
    r"\b(?:(?:por|como) (?:objet(?:iv)?o|finalidade)|visa|destina-se|refere-se|objetiva"
    r"|consiste (?:n[ao]|em)|compreende|trata(?:-se)? d[aeo])\b",
    r"(?:constitu\w+(?:-se)? |e )?(?:o |como )?(?:presente )?objet(?:iv)?o "
    rf"(?:d\w+ .{{0,70}}?\b(?:e|[ao]s?(?= (?!presente))|(?={PURCHASE}))\b|e\b)",
    r"estabelecer (?:as )?(?:condicoes|diretrizes|requisitos).{0,40}? para\b",
    r"(?:trata-se|(?:formaliz|form|realiz|implant|solicit)acao|abertura|constituicao) d[aeo] "
    rf"{ARTICLE}(?={PROCEDURE}|{PURCHASE}|prestacao)",
    r"trata-se d[aeo]\b|solicit(?:o|amos|a-se)\b|referente(?: aos?)?\b",
    rf"(?:escolha|selecao|obtencao) d[ae]s? (?:melhor(?:es)? )?propostas?.{{0,70}}?{PURPOSE}\b",
    rf"(?:{PROCEDURE})\b(?:(?! de ).{{0,130}}?(?=\b(?:{PURCHASE}|prestacao)\b))??"
    rf"(?=\W+{PURPOSE}\b| de | ?[:–-]|\b(?:{PURCHASE}|prestacao)\b)(?:\W+(?:{PURPOSE}|de)\b)?",
    r"(?:(?:futur[ao]|eventua(?:l|is)|possive(?:l|is)|parcelad[ao])(?:s|\(i?s\))?(?:,| e/ou| e)? )+",
    rf"(?:contratac\w+|credenciamento|selecao|contratar|servicos?) (?:\w+ )??(?:de )?{ARTICLE}{SUPPLIER}"
    rf"(?:,[^,]{{1,90}},|,? (?:com|sob|por) .{{1,90}}?(?= {PURPOSE} ))?,? "
    rf"(?:{PURPOSE}|n[ao]s?(?: area de| ramo de)?|em|de|a)\b",
    rf"(?:{PURCHASE})(?: ?\(\w+\))?"
    r"(?:,? (?:e )?(?:parcelad|futur|eventua|emergencia|imediat|continu|diret|fracionad)\w+"
    r"|,? sob demanda|,? de forma \w+|,(?:[^,]{1,90},){1,2}?(?= de\b))*,?"
    r"(?: d[aeo]\(?s?\)?(?: de)?(?!\w)|:| (?:para )?(?!(?:e|ou|com|por|em|via|e/ou)\b)(?=\w))",
    r"(?:presta(?:cao|r)|execu(?:cao|tar)|realiza(?:cao|r))(?: continua\w*| integral| indireta)?(?: d[aeo]s?| [ao]s?)? "
    r"(?=servico|obra|reforma|construcao|pavimentacao|manutencao)",
    r"(?:obras?|servicos?(?: comu[mn]s?)? de engenharia)(?: de engenharia)?(?: civil)? "
    rf"(?:de|{PURPOSE}) (?={ARTICLE}(?:\w+cao|reforma|recapeamento)\b)",
    r"0?1 ?\(uma?\)(?: unidade de)?",
)
OPENING_PATTERN = re.compile(rf"\W*?{ARTICLE}(?:{'|'.join(OPENINGS)})[\s,.:;–—\"“-]*")

# Legal references, terms and the requesting department: never part of what is bought.
CLOSING_PATTERN = re.compile(
    r"[ ,(](?:conforme|de acordo com|em conformidade|nos (?:termos|moldes)|segundo [ao]s? "
    r"|na forma d|(?:nas|com as|observad[ao]s [ao]s|cujas) (?:condic|especific|quantid)"
    r"|(?:pelo|por um|para o|durante o) (?:periodo|prazo)|durante o (?:exercicio|ano)"
    r"|(?:de forma|com entregas?) parcelad|sob demanda|(?:sob|em|no|pelo) (?:o )?regime de empreit"
    r"|(?:pelo|mediante|via|sob o|(?:por meio|atraves) d[eo]) (?:sistema de r|registro de p|pregao"
    r"|dispensa|srp)|a fim de|com (?:vistas|[ao] (?:finalidade|objetivo|intuito))|visando"
    r"|objetivando|(?:para|destinad[ao]s?(?: aos?| [ao]s?)?|em|que) (?:[ao] )?"
    r"(?:atend\w+|suprir) (?:d?[aeo]s? )?(?:diversas )?(?:necessidade|demanda|solicitac)"
    r"|(?:para|destinad[ao]s? a) atender\b|com recursos|por menor preco|do tipo menor)"
    r"|(?<=[a-z]{4}[aeolmrs)])(?<!profa)\. "
)
# Where a long title is cut, in order of preference.
CUT_PATTERNS = (
    re.compile(
        r"[ ,](?:destinad|incluindo|compreendendo|contemplando|abrangendo|englobando|localizad"
        r"|situad|pertencente|voltad|bem como|a ser(?:em)? |que |no ambito|por meio|atraves"
        r"|com (?:o )?fornecimento|(?:d|n|dest|nest)[eo] municipio|para uso|necessari|referente)"
    ),
    re.compile(r" (?:para|n[ao]s?|com|[–-]) |;| \("),
    re.compile(r", | d[ao]s? "),
)
DANGLING_END_PATTERN = re.compile(
    r"(?:[\s,.:;(/–—-]|(?<= )(?:e|ou|[aoà]s?|aos?|d[aeo]s?|n[ao]s?|em|com|para|por|tudo"
    r"|(?:localizad|destinad|situad)[ao]s?))++$"
)
SPELLED_NUMBER_PATTERN = re.compile(r"\b0*(\d[\d.]*) ?\([^\W\d]{2,}(?: [^\W\d]+)*\)")
COMMA_PATTERN = re.compile(r" ?([,;:]) ?(?=[^\W\d])")
# After one of these words, capitals usually belong to the name of a place or an agency.
SUBJECT_END_PATTERN = re.compile(r" (?:d[ao]s?|n[ao]s?|aos?|às?|para|em|pel[ao]s?|[–-]) |\(|$")


def derive_title(object_text: str, municipality: str | None = None) -> str:
    """Return what is bought, in sentence case and in at most MAX_TITLE_LENGTH characters."""
    text = _remove_openings(object_text[:MAX_EXAMINED_LENGTH])[: 2 * MAX_TITLE_LENGTH]
    if closing := CLOSING_PATTERN.search(fold_letters(text), 3):
        text = text[: closing.start()]
    text = _shorten_text(COMMA_PATTERN.sub(r"\1 ", SPELLED_NUMBER_PATTERN.sub(r"\1", text)))
    text = _lower_subject(format_sentence(text, municipality))
    return capitalize_first(_trim_end(text))


def _remove_openings(text: str) -> str:
    folded_text = fold_letters(text)
    start = 0
    while (opening := OPENING_PATTERN.match(folded_text, start)) and opening.end() > start:
        is_all_boilerplate = CLOSING_PATTERN.match(folded_text, opening.end() - 1)
        if is_all_boilerplate or not WORD_PATTERN.search(text, opening.end()):
            break
        start = opening.end()
    text = re.sub(r"^\W*", "", text[start:])
    return re.sub(r"^[aoà]s? ", "", text, flags=re.IGNORECASE) if start else text


def _shorten_text(text: str) -> str:
    if len(text) <= MAX_TITLE_LENGTH:
        return text
    folded_text = fold_letters(text)
    for pattern in CUT_PATTERNS:
        indexes = [match.start() for match in pattern.finditer(folded_text, MIN_SHORTENED_LENGTH)]
        if indexes := [index for index in indexes if index <= MAX_TITLE_LENGTH]:
            # All that follows the first descriptive clause is detail.
            return text[: indexes[0] if pattern is CUT_PATTERNS[0] else indexes[-1]]
    return _trim_end(text[: MAX_TITLE_LENGTH - 1].rsplit(" ", 1)[0]) + "…"


def _lower_subject(text: str) -> str:
    """Return "gêneros alimentícios para a Casa Lar" for "Gêneros Alimentícios para a Casa Lar"."""
    subject, *_ = SUBJECT_END_PATTERN.split(text, maxsplit=1)
    lowered_subject = WORD_PATTERN.sub(
        lambda word: word[0].lower() if word[0].istitle() and is_common_word(word[0]) else word[0],
        subject,
    )
    return lowered_subject + text[len(subject) :]


def _trim_end(text: str) -> str:
    if text.count("(") > text.count(")"):
        text = text[: text.rindex("(")]
    if "(" not in text:
        text = text.replace(")", "")
    if len(re.findall('["“”]', text)) % 2:
        text = re.sub('["“”]', "", text)
    return DANGLING_END_PATTERN.sub("", text)
