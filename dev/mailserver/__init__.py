"""A private Dovecot on loopback, for integration tests and benchmarks."""
