"""The wordings of the qualification documents. A space in a pattern may be lost in the text."""

from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.requirements import Requirement

REGULARITY = r"(?:regularidade|certid(?:ao|oes)|quitacao|\bcnd\b)"
TREASURY = rf"{REGULARITY}.{{0,130}}?(?:fazendas?|tributos|debitos|receita|tributari[ao]s?)"
COUNCIL = (
    r"(?:\b(?:crea|cau|crn|crq|cra|crmv|crm|cro|cft|crt|crefito|coren)\b|conselho regional"
    r"|conselho de (?:classe|arquitetura)|(?:entidade|conselho) profissional)"
)
HEALTH_AGENCY = r"(?:anvisa|agencia nacional de vigilancia|ministerio da saude)"
PROOF = r"(?:registro|certificad[oa]|certificacao|homologacao|selo)"

SUBJECTS: dict[Requirement, str] = {
    DocumentSubtype.ARTICLES_OF_ASSOCIATION: r"atos? constitutivos?|contrato social",
    DocumentSubtype.FEDERAL: (
        rf"{TREASURY}.{{0,25}}?(?:federa(?:l|is)|nacional)|divida ativa da uniao"
        rf"|{REGULARITY} (?:negativa |fiscal )?federal"
    ),
    DocumentSubtype.STATE: (
        rf"{TREASURY}[^.;]{{0,50}}?(?:estadua(?:l|is)|do estado|do distrito federal)"
        rf"|{REGULARITY} (?:negativa |fiscal )?estadual"
    ),
    DocumentSubtype.MUNICIPAL: (
        rf"{TREASURY}[^.;]{{0,60}}?(?:municipa(?:l|is)|do municipio|mobiliarios)"
        rf"|{REGULARITY} (?:negativa |fiscal )?(?:estadual e(?:/ou)? )?municipal"
    ),
    DocumentSubtype.FGTS: rf"(?:{REGULARITY}|\bcrf\b).{{0,110}}?(?:fgts|fundo de garantia)",
    DocumentSubtype.CNDT: (
        rf"\bcndt\b|debitos trabalhistas|(?:{REGULARITY}|debitos).{{0,50}}?justica do trabalho"
    ),
    DocumentSubtype.BANKRUPTCY: r"(?:certid(?:ao|oes)|negativa).{0,90}?fal(?:encia|imentar)",
    DocumentSubtype.BALANCE_SHEET: (
        r"balancos? patrimonia(?:l|is)|^balancos?\b(?! dos eventos)|demonstracoes contabeis"
    ),
    DocumentType.ATTESTATION: (
        r"atestados?.{0,30}?(?:capacidade|aptidao|capacitacao|desempenho)"
        r"|atestados?.{0,90}?pessoas? juridicas?|comprovacao de aptidao"
    ),
    DocumentType.REGISTRATION_CERTIFICATE: r"^certificado de registro cadastral",
    DocumentSubtype.SIMPLIFIED_CERTIFICATE: r"certidao (?:simplificada|de breve relato)",
    DocumentSubtype.OPERATING_PERMIT: (
        r"(?:alvara|licenca)(?: de| e| licenca|/){0,3} (?:localizacao|funcionamento)"
        r"(?!.{0,90}(?:sanitari|anvisa|policia))"
    ),
    DocumentSubtype.SANITARY_LICENSE: (
        r"(?:alvara|licenca|licenciamento) (?:de |da )?(?:autorizacao )?(?:sanitari[oa]|saude)"
        r"|(?:alvara|licenca).{0,90}?(?:vigilancia|autoridade|orgao) sanitari[ao]"
    ),
    DocumentSubtype.ANVISA_AUTHORIZATION: (
        rf"\bafe\b|autorizacao (?:especial|(?:de|para) funcionamento).{{0,90}}?{HEALTH_AGENCY}"
    ),
    DocumentSubtype.ANVISA_REGISTRATION: rf"(?:registro|notificacao).{{0,70}}?{HEALTH_AGENCY}",
    DocumentSubtype.TECHNICAL_LEAD: (
        r"(?:certificado|certidao) d[eo] (?:responsa\w+|regularidade) tecnic[oa]"
        r"|conselho regional de farmacia|farmaceutico responsavel"
    ),
    DocumentSubtype.COUNCIL_REGISTRATION: (
        rf"(?:registro|inscricao).{{0,90}}?{COUNCIL}(?! de farmacia)|registro e quitacao"
    ),
    DocumentSubtype.TECHNICAL_RECORD: (
        r"acervos? tecnicos?|detentor(?:es)? de (?:atestados? de )?responsabilidade tecnica"
    ),
    DocumentSubtype.ENVIRONMENTAL_LICENSE: (
        r"licen(?:ca|ciamento)s? (?:ambienta(?:l|is)|de operacao)|cadastro tecnico federal"
    ),
    DocumentSubtype.FUEL_AUTHORIZATION: (
        r"(?:autorizacao|registro|certificado).{0,110}?(?:\banp\b|agencia nacional d[eo] petroleo)"
    ),
    DocumentSubtype.PRODUCT_CERTIFICATION: (
        rf"{PROOF}.{{0,50}}?(?:inmetro|anatel)|certificados? de aprovacao(?!.{{0,30}}bombeiro)"
    ),
    DocumentSubtype.ANIMAL_INSPECTION: (
        rf"(?:{PROOF}|inscricao).{{0,70}}?(?:servico de inspecao|\b(?:sif|sisbi)\b)"
    ),
    DocumentSubtype.FIRE_CERTIFICATE: (
        r"\b(?:avcb|clcb)\b|(?:vistoria|alvara|certificado|licenca).{0,30}?corpo de bombeiros"
    ),
}
# Item specifications name these too, so they count only as a document to present.
PRODUCT_REQUIREMENTS = (
    DocumentSubtype.ANVISA_REGISTRATION,
    DocumentSubtype.PRODUCT_CERTIFICATION,
    DocumentSubtype.ANIMAL_INSPECTION,
)

# A list item starts with the document's name, possibly after a label: "Sociedade simples: ...".
LIST_ITEM = (
    r"^(?:[^:]{0,170}: |(?:n[oa]|em) (?:caso|se tratando)[^,]{0,110}, |[\W\d]+|[a-z]\.?\d\W* )?"
    r"(?:(?:as?|os?|ultimo|copia(?: \w+)? d[aeo]s?) )?"
    r"(?:prova|comprova(?:cao|nte)|certid(?:ao|oes)|certificado|registro|inscricao|regularidade"
    r"|ato |contrato social|estatuto|balanco|demonstraco|atestado|alvara|licenca|autorizacao|auto "
    r"|cadastro tecnico|cnd|crf|afe\b|avcb|(?:no minimo|pelo menos|um|0?\d) .{0,15}atestado)"
)
DEMAND = (
    r"apresenta(?:r|cao|ndo)|anexar|enviar|encaminhar|juntar|comprovar|exigid[oa]s?|exige-se"
    r"|comprovad[oa]s? (?:por|mediante|atraves)"
)
# These have no effect on qualification, wherever they stand in the clause.
OTHER_PHASE = (
    r"notas? fisca(?:l|is)|\bfatura|\bpagamentos?\b|(?:ato|momento) da entrega"
    r"|sede d[ao] contratad|credenciamento|procuracao|matriz e (?:d[ae] )?filia(?:l|is) com|\?$"
)
# These count before the document's name.
LEADING_EXCLUSION = (
    r"(?:^|\b(?:d?[ao]|pel[ao]) )contratad[ao] |\bnao (?:se )?(?:sera"
    r"|serao|ha|havera|e|sao|exig)|dispens(?:ad|a-se|a d[ae])"
    r"|substitu|\bexceto|\bsalvo|\bpodera|\bvedad|admitid|\bvinculo|^(?:caso|se|quando) "
    r"|\bepps?\b|pequeno porte|enquadramento"
)
# These count right after it.
TRAILING_EXCLUSION = (
    r"[^.;]{0,45}?(?:\bnao (?:sera|serao|e|se) (?:exigid|aplica\b|necessari)|\bse socio|\bse nela"
    r"|(?:fica|sera|esta)o? dispensad|: (?:nao|dispensad)|podera(?:o)? ser|terao? prazo"
    r"|quando for o caso, ou)"
)

UNDATED = (
    r"(?:\bsem|\bnao|omiss\w+|ausencia|\bfalta|inexist\w+)\b.{0,70}?"
    r"(?:validade|vigencia|vencimento)"
    r"|validade.{0,40}?\b(?:nao|omiss)|\b(?:salvo|exceto|ressalvad).{0,70}?validade"
)
AGE_SUBJECT = r"certid(?:ao|oes)|documento|aquel[ea]s que"
AGE_CONTEXT = r"expedi[dc]|emitid|emissao|anterior|anteced|datad[oa]"
