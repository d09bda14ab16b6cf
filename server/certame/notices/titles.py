def derive_title(object_text: str, municipality: str | None = None) -> str:
    return object_text[:100]
