"""Sample certificates, written for this project with the labels that the issuers print."""

from datetime import date

from dev.pdf import build_pdf

TEMPLATES = {
    "federal": """MINISTÉRIO DA FAZENDA
Secretaria da Receita Federal do Brasil
CERTIDÃO NEGATIVA DE DÉBITOS RELATIVOS AOS TRIBUTOS FEDERAIS E À DÍVIDA ATIVA DA UNIÃO
Nome: {name}
CNPJ: {cnpj}
Não constam pendências em nome do contribuinte acima.
Emitida às 09:14:27 do dia {issued_at} <hora e data de Brasília>.
Válida até {expires_at}.""",
    "state": """GOVERNO DO ESTADO DE SÃO PAULO
Secretaria da Fazenda e Planejamento
CERTIDÃO NEGATIVA DE DÉBITOS TRIBUTÁRIOS
Contribuinte: {name}
CNPJ: {cnpj}
Data e hora da emissão {issued_at} 10:02:11
Válida até {expires_at}.""",
    "municipal": """PREFEITURA MUNICIPAL DE BAURU
Estado de São Paulo - Secretaria da Fazenda
CERTIDÃO NEGATIVA DE TRIBUTOS MOBILIÁRIOS
Contribuinte: {name}
CNPJ: {cnpj}
Emitida em {issued_at}. Válida até {expires_at}.""",
    "fgts": """CAIXA ECONÔMICA FEDERAL
Certificado de Regularidade do FGTS - CRF
Inscrição: {cnpj}
Razão Social: {name}
A empresa acima está em situação regular perante o Fundo de Garantia.
Validade:{issued_at} a {expires_at}
Informação obtida em {issued_at} 15:40:02""",
    "cndt": """PODER JUDICIÁRIO - JUSTIÇA DO TRABALHO
CERTIDÃO NEGATIVA DE DÉBITOS TRABALHISTAS
Nome: {name} (MATRIZ E FILIAIS)
CNPJ: {cnpj}
Expedição: {issued_at}, às 11:05:48
Validade: {expires_at} - 180 (cento e oitenta) dias, contados da data de sua expedição.""",
    "bankruptcy": """PODER JUDICIÁRIO - TRIBUNAL DE JUSTIÇA
CERTIDÃO DE DISTRIBUIÇÕES CÍVEIS
Nada consta sobre pedidos de falência ou de recuperação judicial contra {name}.
CNPJ: {cnpj}
Emitida em {issued_at}.""",
    "federal_registry": """SISTEMA DE CADASTRAMENTO UNIFICADO DE FORNECEDORES - SICAF
Razão Social: {name}
CNPJ: {cnpj}
Data de Vencimento do Cadastro: {expires_at}
Emitido em: {issued_at} 08:30""",
    "attestation": """ATESTADO DE CAPACIDADE TÉCNICA
Atestamos que {name}, CNPJ {cnpj}, entregou no prazo e na qualidade contratados.
Emitido em {issued_at}.""",
    "articles_of_association": """CONTRATO SOCIAL CONSOLIDADO
Os sócios de {name}, CNPJ {cnpj}, consolidam o contrato da sociedade.
Registrado em {issued_at}.""",
}
DISCLAIMER = "Documento fictício, sem valor legal."


def build_certificate_pdf(
    kind: str,
    issued_at: date,
    expires_at: date | None,
    name: str = "Alvorada Higiene Ltda",
    cnpj: str = "11222333000181",
) -> bytes:
    text = TEMPLATES[kind].format(
        name=name,
        cnpj=f"{cnpj[:2]}.{cnpj[2:5]}.{cnpj[5:8]}/{cnpj[8:12]}-{cnpj[12:]}",
        issued_at=f"{issued_at:%d/%m/%Y}",
        expires_at=expires_at and f"{expires_at:%d/%m/%Y}",
    )
    return build_pdf([f"{text}\n{DISCLAIMER}"])
