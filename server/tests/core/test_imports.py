import re
from graphlib import TopologicalSorter

from certame.core.settings import SERVER_DIRECTORY

PACKAGE_DIRECTORY = SERVER_DIRECTORY / "certame"


def find_imports(directory, pattern):
    sources = [path.read_text(encoding="utf-8") for path in directory.rglob("*.py")]
    return set(re.findall(rf"^\s*(?:from|import) {pattern}", "\n".join(sources), re.MULTILINE))


def test_imports_between_features_have_no_cycle():
    graph = {
        directory.name: find_imports(directory, r"certame\.(\w+)") - {directory.name}
        for directory in PACKAGE_DIRECTORY.glob("[a-z]*/")
    }

    # static_order raises CycleError, which names the cycle.
    assert next(TopologicalSorter(graph).static_order()) == "core"


def test_production_code_imports_no_tooling():
    assert find_imports(PACKAGE_DIRECTORY, r"(dev|tests|benchmarks)\b") == set()
