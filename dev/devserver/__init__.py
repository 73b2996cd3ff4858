"""Development and test tooling around the server. Run it with PYTHONPATH=server:dev."""
