"""A respx stand-in for Compras.gov.br, with the paths and parameters of its OpenAPI file."""

from math import ceil

from httpx import Response

from tests.fake_pncp import get_page

# By the number that starts the route's name: its records, date field, and whether the end counts.
DATED_ROUTES = {
    "1": ("notices", "dataPublicacaoPncp", False),
    "2": ("items", "dataInclusaoPncp", False),
    "3": ("results", "dataResultadoPncp", True),
}
ID_FIELDS = ("numeroControlePNCP", "numeroControlePNCPCompra", "idContratacaoPNCP")
PATH_PATTERN = (
    r"^/modulo-contratacoes/(?P<number>[123](\.1)?)_consultar"
    r"(Contratacoes|ItensContratacoes|ResultadoItensContratacoes)_PNCP_14133(_Id)?$"
)


def build_response(entries, total_count, page_count):
    body = {"resultado": entries, "totalRegistros": total_count, "totalPaginas": page_count}
    return Response(200, json=body)


def build_page_response(request, entries):
    page_size = int(request.url.params["tamanhoPagina"])
    if not 10 <= page_size <= 500:
        return Response(400)
    return build_response(get_page(request, entries), len(entries), ceil(len(entries) / page_size))


class FakeComprasGov:
    def __init__(self, router, host):
        self.notices, self.items, self.results, self.prices = [], [], [], []
        self.purchase_route = router.get(host=host, path__regex=PATH_PATTERN).mock(
            side_effect=self.list_records
        )
        self.price_route = router.get(
            host=host,
            path__regex=r"^/modulo-pesquisa-preco/(1_consultarMaterial|3_consultarServico)$",
        ).mock(side_effect=self.list_prices)

    def list_records(self, request, number):
        query = request.url.params
        name, field, is_end_included = DATED_ROUTES[number[0]]
        records = getattr(self, name)
        if number.endswith(".1"):
            assert query["tipo"] == "numeroControlePNCPCompra"
            own = [each for each in records if query["codigo"] in map(each.get, ID_FIELDS)]
            return build_response(own, len(own), 1)
        start, end = query[f"{field}Inicial"], query[f"{field}Final"]
        records = [
            record
            for record in records
            if start <= record[field][:10] < end or (is_end_included and record[field][:10] == end)
        ]
        if name == "notices":
            code = int(query["codigoModalidade"])
            records = [record for record in records if record["codigoModalidade"] == code]
        if query.get("temResultado"):
            records = [record for record in records if record["temResultado"]]
        return build_page_response(request, records)

    def list_prices(self, request):
        query = request.url.params
        code = query["codigo" if "Material" in request.url.path else "codigoItemCatalogo"]
        prices = [price for price in self.prices if str(price["codigoItemCatalogo"]) == code]
        return build_page_response(request, prices)

    def list_requested_routes(self):
        paths = [call.request.url.path for call in self.purchase_route.calls]
        return [path.split("/")[-1].split("_")[0] for path in paths]
