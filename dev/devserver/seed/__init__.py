"""A fleet in mid-season, relative to today. Every person, boat and buyer is fictional."""
