import textwrap


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` at a word to at most `max_length` characters, the ellipsis included."""
    return textwrap.shorten(text, max_length, placeholder="…")
