from certame.catalog.models import CatalogItem
from certame.core.services import Services
from dev.seed.accounts import SeedAccounts

# Name, description, unit and CNAE code.
CLEANING_ITEMS = (
    ("Água sanitária 5 L", "Teor de cloro ativo de 2% a 2,5%", "galão", "4649408"),
    ("Álcool em gel 70% 500 ml", "Antisséptico para as mãos, com válvula", "frasco", "4646002"),
    ("Copo descartável 200 ml", "Polipropileno, pacote com 100 unidades", "pacote", "4649408"),
    ("Desinfetante lavanda 5 L", "Uso geral, com quaternário de amônio", "galão", "4649408"),
    ("Detergente neutro 500 ml", "Biodegradável, caixa com 24 frascos", "caixa", "4649408"),
    ("Dispenser para papel toalha", "Plástico ABS branco, com chave", "unidade", "4649408"),
    ("Esponja dupla face", "Espuma e fibra abrasiva, 110 x 75 mm", "unidade", "4789005"),
    ("Papel higiênico folha dupla", "Rolo de 30 m, fardo com 64 rolos", "fardo", "4646002"),
    ("Papel toalha interfolhado", "Celulose virgem, 1.000 folhas", "pacote", "4646002"),
    ("Sabão em pó 1 kg", "Para lavagem manual ou em máquina", "caixa", "4649408"),
    ("Sabonete líquido 5 L", "Erva-doce, pH neutro", "galão", "4646002"),
    ("Saco de lixo 100 L", "Preto, reforçado, pacote com 100 unidades", "pacote", "4649408"),
    ("Vassoura de nylon", "Com cabo de madeira de 1,20 m", "unidade", "4789005"),
)
COMPUTER_ITEMS = (
    ("Computador desktop", "16 GB de memória, SSD de 512 GB", "unidade", "4651601"),
    ("Impressora multifuncional laser", "Monocromática, com rede", "unidade", "4651601"),
    ("Monitor LED 24 polegadas", "Full HD, com ajuste de altura", "unidade", "4651601"),
    ("Nobreak 1500 VA", "Bivolt, senoidal", "unidade", "4651601"),
    ("Notebook 14 polegadas", "16 GB de memória, garantia de 36 meses", "unidade", "4651601"),
    ("Toner preto", "Rendimento de 10.000 páginas", "unidade", "4651602"),
)
FOOD_ITEMS = (
    ("Arroz tipo 1", "Longo fino, pacote de 5 kg", "pacote", "4639701"),
    ("Café torrado e moído", "Embalado a vácuo, 500 g", "pacote", "4639701"),
    ("Carne bovina moída", "Congelada, com até 10% de gordura", "kg", "4634601"),
    ("Feijão carioca", "Tipo 1, pacote de 1 kg", "pacote", "4639701"),
    ("Leite integral UHT", "Caixa de 1 L", "litro", "4639701"),
)
CONSTRUCTION_ITEMS = (
    ("Construção de unidade de saúde", "Da fundação ao acabamento", "m²", "4120400"),
    ("Pavimentação asfáltica", "CBUQ, com drenagem e sinalização", "m²", "4213800"),
    ("Reforma de escola", "Cobertura, instalações e pintura", "m²", "4120400"),
)
STATIONERY_ITEMS = (
    ("Caneta esferográfica azul", "Caixa com 50 unidades", "caixa", "4761003"),
    ("Papel sulfite A4", "75 g/m², resma com 500 folhas", "resma", "4761003"),
)


def seed_catalog(services: Services, accounts: SeedAccounts) -> None:
    items_by_org_id = {
        accounts.company.id: CLEANING_ITEMS,
        accounts.computer_client.id: COMPUTER_ITEMS,
        accounts.food_client.id: FOOD_ITEMS,
        accounts.construction_client.id: CONSTRUCTION_ITEMS,
        accounts.free_company.id: STATIONERY_ITEMS,
    }
    with services.session_factory.begin() as session:
        session.add_all(
            CatalogItem(org_id=org_id, name=name, description=description, unit=unit, cnae=cnae)
            for org_id, items in items_by_org_id.items()
            for name, description, unit, cnae in items
        )
