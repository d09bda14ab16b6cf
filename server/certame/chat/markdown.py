"""Turns the Markdown of an answer into blocks that the app draws as native text."""

import re
from collections.abc import Iterator
from enum import StrEnum

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from certame.core.schemas import ResponseModel

PARSER = MarkdownIt("commonmark", {"html": False}).enable(["table", "strikethrough"])
SYNTAX_PATTERN = re.compile(r"[\\*_`\[\]<~]|&(?=#?\w+;)")
STYLE_FIELDS = {"strong": "is_bold", "em": "is_italic", "s": "is_struck"}


class BlockKind(StrEnum):
    PARAGRAPH = "paragraph"
    HEADING = "heading"
    QUOTE = "quote"


class TextSpan(ResponseModel):
    text: str
    is_bold: bool = False
    is_italic: bool = False
    is_struck: bool = False


class TextBlock(ResponseModel):
    kind: BlockKind = BlockKind.PARAGRAPH
    spans: list[TextSpan]
    # The number of lists that contain the block.
    depth: int = 0
    # The bullet or number, on the first block of a list item.
    marker: str | None = None


def escape_markdown(text: str) -> str:
    """Return `text` on one line, in a form that is not parsed as inline Markdown."""
    return SYNTAX_PATTERN.sub(r"\\\g<0>", " ".join(text.split()))


def parse_blocks(text: str) -> list[TextBlock]:
    return list(_convert_children(SyntaxTreeNode(PARSER.parse(text))))


def _convert_children(node: SyntaxTreeNode) -> Iterator[TextBlock]:
    for child in node.children:
        yield from _convert_block(child)


def _convert_block(node: SyntaxTreeNode) -> list[TextBlock]:
    match node.type:
        case "paragraph" | "heading":
            return [TextBlock(kind=BlockKind(node.type), spans=_convert_spans(node))]
        case "fence" | "code_block":
            return [TextBlock(kind=BlockKind.QUOTE, spans=[TextSpan(text=node.content.rstrip())])]
        case "blockquote":
            blocks = _convert_children(node)
            return [block.model_copy(update={"kind": BlockKind.QUOTE}) for block in blocks]
        case "list_item":
            return _convert_list_item(node)
        case "table":
            return _convert_table(node)
        case _:
            return list(_convert_children(node))


def _convert_list_item(node: SyntaxTreeNode) -> list[TextBlock]:
    blocks = list(_convert_children(node))
    for block in blocks:
        block.depth += 1
    if blocks:
        blocks[0].marker = f"{node.info}." if node.info else "•"
    return blocks


def _convert_table(node: SyntaxTreeNode) -> list[TextBlock]:
    """Return one list item a row, with a "heading: value" line a cell, to fit a phone."""
    header, *rows = (row for section in node.children for row in section.children)
    headings = ["".join(span.text for span in _convert_spans(cell)) for cell in header.children]
    blocks = []
    for row in rows:
        spans = []
        for heading, cell in zip(headings, row.children, strict=True):
            spans += [TextSpan(text="\n"), TextSpan(text=heading and f"{heading}: ", is_bold=True)]
            spans += _convert_spans(cell)
        blocks.append(TextBlock(spans=spans[1:], depth=1, marker="•"))
    return blocks


def _convert_spans(node: SyntaxTreeNode, **style: bool) -> list[TextSpan]:
    """Return the text of `node`. A link keeps only its label: a tender's text can dictate one."""
    if node.type in ("softbreak", "hardbreak"):
        return [TextSpan(text="\n")]
    if node.type in ("text", "code_inline"):
        return [TextSpan(text=node.content, **style)] if node.content else []
    if node.type in STYLE_FIELDS:
        style[STYLE_FIELDS[node.type]] = True
    return [span for child in node.children for span in _convert_spans(child, **style)]
