import re
from collections import defaultdict
from graphlib import TopologicalSorter

from certame.core.settings import SERVER_DIRECTORY

PACKAGE_DIRECTORY = SERVER_DIRECTORY / "certame"


def find_imports(path, pattern):
    source = path.read_text(encoding="utf-8")
    return re.findall(rf"^\s*(?:from|import) {pattern}", source, re.MULTILINE)


def get_component(package_name, module_name):
    """A feature's models are a component of their own, which any feature can import."""
    return f"{package_name}.models" if module_name == "models" else package_name


def test_imports_between_features_have_no_cycle():
    graph = defaultdict(set)
    for path in PACKAGE_DIRECTORY.glob("*/**/*.py"):
        package_name = path.relative_to(PACKAGE_DIRECTORY).parts[0]
        graph[get_component(package_name, path.stem)] |= {
            get_component(imported_package, module_name)
            for imported_package, module_name in find_imports(path, r"certame\.(\w+)\.?(\w*)")
            if imported_package != package_name or module_name == "models"
        }

    # static_order raises CycleError, which names the cycle.
    assert "board.models" in list(TopologicalSorter(graph).static_order())


def test_core_imports_no_feature():
    paths = (PACKAGE_DIRECTORY / "core").rglob("*.py")

    assert {name for path in paths for name in find_imports(path, r"certame\.(\w+)")} == {"core"}


def test_production_code_imports_no_tooling():
    paths = PACKAGE_DIRECTORY.rglob("*.py")

    assert [path for path in paths if find_imports(path, r"(dev|tests|benchmarks)\b")] == []
