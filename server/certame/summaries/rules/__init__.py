"""The rule tables of the fact extractor. Every pattern applies to Clause.search_text."""
