"""Use cases. An area with several modules is a package, and what areas share is a module here."""
