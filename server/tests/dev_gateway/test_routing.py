import pytest

from dev.gateway.routing import HostRouter


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("imap.harbor.test", "fixture"),
        ("IMAP.HARBOR.TEST.", "fixture"),
        ("imap.test.example", "real"),
        ("latest", "real"),
        ("127.0.0.1", "real"),
    ],
)
def test_only_hosts_under_test_get_the_fixture(host, expected):
    assert HostRouter("fixture", "real").select(host) == expected
