"""Lint rules. Each is a small function that yields the defects of one kind."""
