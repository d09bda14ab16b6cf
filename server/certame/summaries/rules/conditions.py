"""The wordings around a demand or a waiver that keep it from being a fact of the tender."""

from certame.summaries.rules.statements import IS, NOT_REQUIRED, OPTIONAL, THERE_IS_NO, WAIVED
from certame.summaries.rules.vocabulary import MAY

# Templates keep the clauses of requirements that may not apply, under a condition.
IF = (
    r"\b(?:(?<!presente )(?<!neste )casos?(?! concreto| em tela| dest[ae]| d[ao] presente)"
    r"|quando(?! d[ao] )|hipotese|desde que|sempre que|^se)\b"
)
CONDITION = (
    # "Em caso de dúvida", "A critério do pregoeiro"
    rf"^(?:em |n[ao]s? )?{IF}|^a criterio"
    # "... quando o termo de referência exigir"
    rf"|(?:{IF}|havendo|^sendo)[^,]{{0,70}}"
    r"(?:exij|exig|solicit|houver|haja|for o caso|couber|necessari|necessidade|previs|prevej)"
    # "Se exigida"
    r"|(?<!-)\bse (?:for|forem|houver|assim|exigid|solicitad|necessari|julgar|entender|previst"
    r"|o (?:edital|termo|pregoeiro))"
    # "O pregoeiro poderá solicitar"
    rf"|(?:{MAY}|reserva|faculta\w+ ao? (?:pregoeir|administra|agente)).{{0,80}}?"
    r"(?:exigi|solicita|requisita|requer|convoca|dispensa)(?:r|d[oa])"
    r"|\bporventura|\beventualmente|\beventua\w+ (?:exigencia|solicitacao|garantia|amostra)"
)
# "Quando não exigida a garantia", "Poderá ser dispensada a amostra"
WAIVER_CONDITION = (
    rf"{IF}[^:]{{0,200}}(?:{NOT_REQUIRED}|{THERE_IS_NO}|dispensad)|{MAY}.{{0,60}}dispensad"
)
# "... amostra do item, quando solicitada", and a question that has no answer.
TRAILING_CONDITION = (
    r"(?: (?!ou\b)\w+){0,4},? \(?(?:quando|se|caso|sempre que|desde que) (?:\w+ ){0,2}?"
    r"(?:exigid|solicitad|necessari|houver|couber|aplicavel|previst|o caso)"
    r"|[^?:]{0,199}\?"
)
# Beside an implied demand, these show a waiver in a wording that no rule knows.
LEADING_NEGATION = rf"{NOT_REQUIRED}|{WAIVED}"
TRAILING_NEGATION = rf"(?: \w+){{0,4}} (?:{NOT_REQUIRED}|{IS} {OPTIONAL})"
# A waiver for some bidders or items leaves the requirement in place for the others.
PARTIAL_SCOPE = (
    r"microempre|pequeno porte|\bmei\b|\bepps?\b|simples nacional|pessoas? fisicas?|agricultor"
    r"|constituidas? (?:ha|no)|recem|demais (?:itens|lotes)|pre-? ?(?:aprovad|qualificad)"
    r"|marcas? (?:\w+ )?(?:referencia|aprovad|sugerid|indicad|homologad)"
    # "Para o lote 1", "dos itens 3 e 4". "Do item 5.1" is a reference to a clause.
    r"|(?:\b(?:para os?|aos?) ite(?:m|ns)|\bitens|\b(?:lote|grupo)s?) (?:n[o.°]+ ?)?"
    r"(?:\d+\b(?!\.\d)|[ivx]+\b)"
    r"|\b(?:exceto|excetua\w+|excecao|salvo (?:para|quanto)|alguns|os demais)\b"
)
# The justification of a waiver does not limit its scope.
REASON = r"\b(?:pois|por se|por ser|por tratar|tendo em|uma vez|visto|considerando|bastando)\b"
