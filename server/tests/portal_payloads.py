"""Invented responses in the formats of the three portals."""

from datetime import UTC, datetime

from sqlalchemy import select

from certame.ingestion.connectors.pncp_records import parse_notice
from certame.ingestion.store import store_records
from certame.notices.models import Notice, NoticeEvent, NoticeEventType

# Monday, 12:00 in Brasília.
NOW = datetime(2027, 1, 11, 15, tzinfo=UTC)
LATER_UPDATE_TIME = "2027-01-11T11:00:00"
PCP_PATH = "/sp/prefeitura-de-botucatu-1200/pe-1-2027-2027-530001"


def build_control_number(sequence=1):
    return f"11222333000181-1-{sequence:06d}/2027"


def build_pncp_notice(sequence=1, **fields):
    return {
        "numeroControlePNCP": build_control_number(sequence),
        "numeroCompra": str(sequence),
        "objetoCompra": "Aquisição de material de limpeza",
        "orgaoEntidade": {"razaoSocial": "MUNICIPIO DE BOTUCATU", "esferaId": "M"},
        "unidadeOrgao": {"ufSigla": "SP", "municipioNome": "Botucatu", "codigoIbge": "3507506"},
        "modalidadeId": 6,
        "modalidadeNome": "Pregão - Eletrônico",
        "situacaoCompraId": 1,
        "srp": False,
        "valorTotalEstimado": 1000 * sequence,
        "dataPublicacaoPncp": "2027-01-11T08:00:00",
        "dataAtualizacao": "2027-01-11T08:00:00",
        "dataAtualizacaoGlobal": "2027-01-11T08:00:00",
        "dataEncerramentoProposta": "2027-01-27T09:00:00",
    } | fields


def build_pncp_update(sequence=1, **fields):
    return build_pncp_notice(sequence, **{"dataAtualizacaoGlobal": LATER_UPDATE_TIME} | fields)


def build_pncp_item(number=1, **fields):
    return {
        "numeroItem": number,
        "descricao": "Detergente neutro",
        "quantidade": 10,
        "valorUnitarioEstimado": 2.5,
        "tipoBeneficio": 4,
    } | fields


def build_pncp_file(sequence=1, **fields):
    url = f"https://files.example/arquivos/{sequence}"
    return {"sequencialDocumento": sequence, "titulo": "Edital", "url": url} | fields


def build_compras_gov_notice(sequence=1, **fields):
    return {
        "idCompra": "98624905000012027",
        "numeroControlePNCP": build_control_number(sequence),
        "numeroCompra": str(sequence),
        "objetoCompra": "Material de limpeza",
        "orgaoEntidadeRazaoSocial": "MUNICIPIO DE BOTUCATU",
        "unidadeOrgaoUfSigla": "SP",
        "unidadeOrgaoMunicipioNome": "BOTUCATU",
        "unidadeOrgaoCodigoIbge": 3507506,
        "codigoModalidade": 5,
        "modalidadeIdPncp": 6,
        "situacaoCompraIdPncp": 1,
        "dataPublicacaoPncp": "2027-01-11T08:00:00",
        "dataAtualizacaoPncp": LATER_UPDATE_TIME,
        "dataEncerramentoPropostaPncp": "2027-01-27T09:00:00",
        "contratacaoExcluida": False,
    } | fields


def build_pcp_notice(pcp_id=530001, **fields):
    return {
        "codigoLicitacao": pcp_id,
        "numero": "1/2027",
        "resumo": "Aquisição de material de limpeza...",
        "razaoSocial": "Prefeitura de Botucatu",
        "unidadeCompradora": {"cidade": "Botucatu", "uf": "SP", "codigoMunicipioIbge": None},
        "tipoLicitacao": {"modalidadeLicitacao": "Pregão", "tipoRealizacao": "Eletrônico"},
        "statusProcessoPublico": {"codigo": 1, "descricao": "Recebendo Propostas"},
        "dataHoraPublicacao": "2027-01-11T11:00:00Z",
        "dataHoraFinalPropostas": "2027-01-27T12:00:00Z",
        "urlReferencia": PCP_PATH,
    } | fields


def store_payloads(session, *payloads, parse_record=parse_notice):
    changed_count = store_records(session, [parse_record(payload) for payload in payloads])
    session.commit()
    return changed_count


def load_notice(session, sequence=1):
    session.expire_all()
    return session.get(Notice, build_control_number(sequence))


def list_notices(session):
    session.expire_all()
    return session.scalars(select(Notice).order_by(Notice.id)).all()


def list_change_events(session):
    statement = select(NoticeEvent).where(NoticeEvent.type != NoticeEventType.PUBLISHED)
    return session.scalars(statement.order_by(NoticeEvent.at, NoticeEvent.notice_id)).all()
