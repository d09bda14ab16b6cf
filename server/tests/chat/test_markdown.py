import pytest

from certame.chat.markdown import escape_markdown, parse_blocks


def list_texts(markdown):
    return ["".join(span.text for span in block.spans) for block in parse_blocks(markdown)]


def test_headings_and_quotes_have_their_kind():
    blocks = parse_blocks("## Prazos\n\n> 5 dias\n\n---\n\nFim")

    assert [block.kind for block in blocks] == ["heading", "quote", "paragraph"]


def test_list_items_have_their_marker_and_depth():
    blocks = parse_blocks("3. Entrega\n   * Lote 1\n4. Pagamento")

    assert [(block.marker, block.depth) for block in blocks] == [("3.", 1), ("•", 2), ("4.", 1)]


def test_nested_emphasis_has_both_styles():
    [span] = parse_blocks("***Sim***")[0].spans

    assert (span.text, span.is_bold, span.is_italic) == ("Sim", True, True)


def test_table_row_becomes_a_list_item():
    table = "| Item | Prazo |\n| --- | --- |\n| Luva | 5 dias |"

    assert list_texts(table) == ["Item: Luva\nPrazo: 5 dias"]


def test_link_keeps_only_its_label():
    assert list_texts("Veja o [`edital`](http://127.0.0.1/x).") == ["Veja o edital."]


@pytest.mark.parametrize("text", ["2*3*4", "_a_ [b](c)", "<b>&amp; `d` ~~e~~ \\"])
def test_escaped_text_is_unchanged_by_parsing(text):
    assert list_texts(escape_markdown(text)) == [text]
