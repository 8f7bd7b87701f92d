"""Runs a directory of messages through Dovecot and the HTTP API."""
