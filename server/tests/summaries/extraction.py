from certame.summaries.facts import extract_facts


def extract_values(*page_texts):
    return {field: fact.value for field, fact in extract_facts(page_texts).items()}
