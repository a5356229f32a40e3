"""Reads and checks the publisher's files. Nothing here needs a database or settings."""
