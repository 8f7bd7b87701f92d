import pytest
from pydantic import ValidationError

from tests.support.gateway_requests import build_settings

DATABASE_URL = "postgresql://database.test/braid"


def test_networks_are_read_from_a_comma_separated_variable(monkeypatch):
    monkeypatch.setenv("ALLOWED_PRIVATE_NETWORKS", "10.0.0.0/8, ::1")

    networks = build_settings(DATABASE_URL).allowed_private_networks

    assert [str(network) for network in networks] == ["10.0.0.0/8", "::1/128"]


def test_empty_variable_is_unset(monkeypatch):
    monkeypatch.setenv("GOOGLE_OAUTH_CLIENT_ID", "")

    assert build_settings(DATABASE_URL).google_oauth_client_id is None


@pytest.mark.parametrize(
    ("name", "value"),
    [("secret_key", "short"), ("sends_per_account", "often"), ("extra_ca_file", "missing.pem")],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ValidationError, match=name):
        build_settings(DATABASE_URL, **{name: value})


def test_invalid_database_url_is_not_echoed():
    with pytest.raises(ValidationError) as error:
        build_settings("mysql://user:marker@database.test")

    assert "marker" not in str(error.value)
