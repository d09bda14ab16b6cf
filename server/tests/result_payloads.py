"""Invented results, prices and contracts, with the field names of the portals' OpenAPI files."""

from sqlalchemy import select

from certame.awards.models import Award, AwardSource, Contract
from certame.awards.records import ItemResults
from certame.awards.store import store_prices, store_results
from certame.ingestion.connectors.compras_gov_results import parse_price
from certame.ingestion.connectors.pncp_records import parse_item
from certame.ingestion.connectors.pncp_results import parse_purchase, parse_result
from certame.ingestion.result_context import build_awarded_item
from tests.portal_payloads import build_control_number, build_pncp_item, build_pncp_notice

SUPPLIER_CNPJ = "11444777000161"
OTHER_SUPPLIER = {"niFornecedor": "45997418000153", "nomeRazaoSocialFornecedor": "BRILHO LTDA"}
CPF = "52998224725"


def build_pncp_result(number=1, sequence=1, **fields):
    """Return a result of the item `number` of the notice `sequence`."""
    return {
        "numeroControlePNCPCompra": build_control_number(sequence),
        "numeroItem": number,
        "sequencialResultado": 1,
        "niFornecedor": SUPPLIER_CNPJ,
        "tipoPessoa": "PJ",
        "nomeRazaoSocialFornecedor": "LIMPA BEM COMERCIO LTDA",
        "quantidadeHomologada": 10,
        "valorUnitarioHomologado": 2,
        "percentualDesconto": 0,
        "situacaoCompraItemResultadoId": 1,
        "ordemClassificacaoSrp": None,
        "dataResultado": "2027-01-08",
        "dataInclusao": "2027-01-09T10:00:00",
        "dataAtualizacao": "2027-01-09T10:00:00",
    } | fields


def build_compras_gov_item(number=1, sequence=1, **fields):
    return {
        "numeroControlePNCPCompra": build_control_number(sequence),
        "numeroItemPncp": number,
        "numeroGrupo": 0,
        "descricaoResumida": "Detergente",
        "descricaodetalhada": "Detergente neutro",
        "materialOuServico": "M",
        "codItemCatalogo": 226698,
        "unidadeMedida": "Frasco 500,00 ML",
        "criterioJulgamentoIdPncp": 1,
        "situacaoCompraItem": "2",
        "quantidade": 10,
        "valorUnitarioEstimado": 2.5,
        "temResultado": True,
        "codFornecedor": SUPPLIER_CNPJ,
        "nomeFornecedor": "LIMPA BEM COMERCIO LTDA",
        "quantidadeResultado": 10,
        "valorUnitarioResultado": 2,
        "dataInclusaoPncp": "2027-01-04T08:00:00",
        "dataAtualizacaoPncp": "2027-01-09T10:00:00",
        "dataResultado": "2027-01-08 00:00:00.0000000",
    } | fields


def build_compras_gov_result(number=1, sequence=1, **fields):
    return {
        "idContratacaoPNCP": build_control_number(sequence),
        "numeroItemPncp": number,
        "sequencialResultado": 1,
        "niFornecedor": SUPPLIER_CNPJ,
        "tipoPessoa": "PJ",
        "nomeRazaoSocialFornecedor": "LIMPA BEM COMERCIO LTDA",
        "ordemClassificacaoSrp": 1,
        "quantidadeHomologada": 10,
        "valorUnitarioHomologado": 2,
        "situacaoCompraItemResultadoId": 1,
        "dataInclusaoPncp": "2027-01-09T10:00:00",
        "dataAtualizacaoPncp": "2027-01-09T10:00:00",
        "dataResultadoPncp": "2027-01-08T00:00:00",
    } | fields


def build_researched_price(**fields):
    return {
        "idCompra": 9862490500012027,
        "modalidade": 5,
        "descricaoItem": "DETERGENTE, TIPO: NEUTRO ",
        "codigoItemCatalogo": 226698,
        "nomeUnidadeFornecimento": "FRASCO",
        "capacidadeUnidadeFornecimento": 500.0,
        "siglaUnidadeMedida": "ML",
        "quantidade": 10.0,
        "precoUnitario": 2.0,
        "percentualMaiorDesconto": 0.0,
        "niFornecedor": SUPPLIER_CNPJ,
        "nomeFornecedor": "LIMPA BEM COM. LTDA",
        "marca": "Espuma",
        "codigoUasg": "986249",
        "nomeUasg": "PREFEITURA MUNICIPAL DE BOTUCATU",
        "codigoMunicipio": 3507506,
        "municipio": "BOTUCATU",
        "estado": "SP",
        "dataResultado": "2027-01-08T03:00:00.000+00:00",
    } | fields


def build_pncp_contract(sequence=1, **fields):
    return {
        "numeroControlePNCP": f"11222333000181-2-{sequence:06d}/2026",
        "numeroControlePncpCompra": build_control_number(),
        "anoContrato": 2026,
        "numeroContratoEmpenho": "0042",
        "tipoContrato": {"id": 1, "nome": "Contrato (termo inicial)"},
        "objetoContrato": "Limpeza predial",
        "niFornecedor": SUPPLIER_CNPJ,
        "tipoPessoa": "PJ",
        "nomeRazaoSocialFornecedor": "LIMPA BEM COMERCIO LTDA",
        "valorInicial": 100000,
        "valorGlobal": 120000,
        "receita": False,
        "dataVigenciaInicio": "2026-04-01",
        "dataVigenciaFim": "2027-03-31",
        "dataAtualizacao": "2027-01-10T09:00:00",
        "orgaoEntidade": {"cnpj": "11222333000181", "razaoSocial": "MUNICIPIO DE BOTUCATU"},
        "unidadeOrgao": {"codigoUnidade": "7", "ufSigla": "SP", "municipioNome": "Botucatu"},
    } | fields


def build_pncp_price_register(**fields):
    return {
        "numeroControlePNCPAta": f"{build_control_number()}-000002",
        "numeroControlePNCPCompra": build_control_number(),
        "numeroAtaRegistroPreco": "00009",
        "anoAta": 2027,
        "objetoContratacao": "Material de limpeza",
        "cancelado": False,
        "vigenciaInicio": "2027-01-09",
        "vigenciaFim": "2028-01-09",
        "dataAtualizacao": "2027-01-10T09:00:00",
        "cnpjOrgao": "11222333000181",
        "nomeOrgao": "MUNICIPIO DE BOTUCATU",
        "codigoUnidadeOrgao": "7",
    } | fields


def store_result_payloads(
    session, *payloads, item=None, notice=None, source=AwardSource.PNCP, is_complete=True
):
    """Store results of one item. `item` and `notice` hold the fields that are not default."""
    entry = ItemResults(
        parse_purchase(build_pncp_notice(**notice or {})),
        build_awarded_item(parse_item(build_pncp_item(**item or {}))),
        [parse_result(payload) for payload in payloads],
        is_complete,
    )
    changed_count = store_results(session, source, [entry])
    session.commit()
    return changed_count


def store_price_payloads(session, *payloads):
    changed_count = store_prices(session, map(parse_price, payloads))
    session.commit()
    return changed_count


def list_awards(session):
    session.expire_all()
    order = (Award.purchase_id, Award.item_number, Award.result_number, Award.id)
    return session.scalars(select(Award).order_by(*order)).all()


def list_contracts(session):
    session.expire_all()
    return session.scalars(select(Contract).order_by(Contract.id)).all()
