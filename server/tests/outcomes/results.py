"""PNCP-shaped results."""

OWN_CNPJ = "11222333000181"
COMPETITOR_CNPJ = "11444777000161"
OTHER_COMPETITOR_CNPJ = "45723174000110"
NAMES = {COMPETITOR_CNPJ: "Limpa Bem Ltda", OTHER_COMPETITOR_CNPJ: "Brilho Total Ltda"}
CANCELLED = {"situacaoCompraItemResultadoId": 2}


def build_result(item_number, cnpj=COMPETITOR_CNPJ, price="9.00", **fields):
    return {
        "numeroItem": item_number,
        "niFornecedor": cnpj,
        "nomeRazaoSocialFornecedor": NAMES.get(cnpj, "Alvorada Higiene Ltda"),
        "valorUnitarioHomologado": price,
        **fields,
    }


ALL_LOST = [build_result(number) for number in (1, 2, 3)]
