"""Pattern parts that several rules share."""

# Every gap is bounded, so that the time to search a clause is linear in its length.
SHORT_GAP = r".{0,40}?"
GAP = r".{0,130}?"
LONG_GAP = r".{0,320}?"

# These gaps stop at a duration, so that a term never takes the number of a later one.
SHORT_TERM_GAP = r"[^<]{0,40}?"
TERM_GAP = r"[^<]{0,130}?"
LONG_TERM_GAP = r"[^<]{0,320}?"

OF = r"d[aeo]s?"

# The mark that durations.py writes: <30>, or <30b> for business days.
DAYS = r"<(?P<day_count>\d+)(?P<business>b?)>"
# "em até <30>", "no prazo máximo de <30>", "dentro de <30>"
WITHIN_DAYS = rf"\b(?:(?:em|ate|no|dentro d[eo]|maximo)(?: de| o)?,? |prazo{SHORT_TERM_GAP}){DAYS}"
COPULA = (
    r"(?::| -|\b(?:e|sera|ser),? (?:de|ate|em|no)\b|\b(?:e|sera) (?=<)|fixad|estipulad|estabelecid"
    r"|considerad|superior|inferior|exced|ultrapass|minim|maxim)"
)
# What follows the name of a term: " dos bens é de até <30>", ": <30>", " de <30>"
IS_DAYS = (
    rf"(?:[^<]{{0,170}}?{COPULA}{SHORT_TERM_GAP}"
    rf"|(?:/\w+| {OF} \w+)?(?:,? (?:de|em|ate|por|sera)){{0,3}},? \(?){DAYS}"
)

MUST = (
    r"\b(?:devera|deverao|deve|devem|devendo|(?:tera|terao) (?:que|de)|obriga-se a|se obriga a"
    r"|obrigad[oa]s? a)\b"
)
MAY = r"\b(?<!nao )(?:podera|poderao|pode|podem|podendo)\b"
WILL_BE = rf"(?:\bsera|\bserao|{MUST}(?:,? \w+mente,?)? ser)\b"
WILL_OCCUR = (
    rf"(?:\b(?:ocorrer|acontecer|se dar|se far)ao?|{MUST} (?:ocorrer|acontecer|se dar|\w+ar-se)"
    r"|\b(?:dar|far|efetuar|realizar)- ?se- ?ao?)\b"
)
BIDDER = r"\b(?:licitante|proponente|interessad[oa]|empresa|concorrente|participante)s?\b"
CONTRACTOR = r"\b(?:[ao]|pel[ao]) (?:empresa )?(?:contratad[ao]|empreiteir[ao]|construtora?)\b"
