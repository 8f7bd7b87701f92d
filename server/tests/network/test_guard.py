"""The resolver and the socket opener are fakes, so these tests open no socket."""

import ipaddress
import socket
from unittest.mock import Mock

import pytest

from braid.errors import ErrorCode, GatewayError
from braid.network.guard import GuardedConnector

PUBLIC_ADDRESS = "93.184.215.14"
OTHER_PUBLIC_ADDRESS = "2606:2800:21f::1"

NON_PUBLIC_ADDRESSES = [
    *("127.0.0.1", "0.0.0.0", "10.0.0.1", "172.16.0.1", "192.168.0.1", "169.254.0.1"),
    *("100.64.0.1", "224.0.0.1", "255.255.255.255", "::1", "::", "fe80::1%eth0", "fc00::1"),
    *("fec0::1", "ff0e::1", "::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::10.0.0.1", "2002:a00:1::"),
]


def create_connector(*addresses, allowed_networks=()):
    networks = [ipaddress.ip_network(network) for network in allowed_networks]
    return GuardedConnector(networks, Mock(return_value=list(addresses)), open_socket=Mock())


def list_connected_addresses(connector):
    return [call.args[0][0] for call in connector.open_socket.call_args_list]


def get_error_code(connector, host="mail.test"):
    with pytest.raises(GatewayError) as error:
        connector.connect(host, 993, 1)
    return error.value.code


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
def test_refuses_a_non_public_address(address):
    connector = create_connector(address)

    assert get_error_code(connector) is ErrorCode.HOST_NOT_ALLOWED
    assert list_connected_addresses(connector) == []


def test_connects_to_the_address_that_it_checked():
    connector = create_connector()
    connector.resolve_host.side_effect = [[PUBLIC_ADDRESS], ["10.0.0.1"]]

    connector.connect("mail.test", 993, 1)

    assert list_connected_addresses(connector) == [PUBLIC_ADDRESS]


def test_skips_a_private_address_among_public_ones():
    connector = create_connector("10.0.0.1", PUBLIC_ADDRESS)

    connector.connect("mail.test", 993, 1)

    assert list_connected_addresses(connector) == [PUBLIC_ADDRESS]


def test_connects_within_an_allowed_private_network():
    connector = create_connector("10.2.0.1", "10.1.0.1", allowed_networks=["10.1.0.0/16"])

    connector.connect("mail.test", 993, 1)

    assert list_connected_addresses(connector) == ["10.1.0.1"]


def test_tries_the_next_address_after_a_failure():
    connector = create_connector(OTHER_PUBLIC_ADDRESS, PUBLIC_ADDRESS)
    connector.open_socket.side_effect = [ConnectionRefusedError(), Mock()]

    connector.connect("mail.test", 993, 1)

    assert list_connected_addresses(connector) == [OTHER_PUBLIC_ADDRESS, PUBLIC_ADDRESS]


def test_reaches_ipv4_when_many_ipv6_addresses_come_first():
    connector = create_connector(*(f"2606:2800:21f::{index}" for index in range(8)), PUBLIC_ADDRESS)
    connector.open_socket.side_effect = [TimeoutError(), Mock()]

    connector.connect("mail.test", 993, 1)

    assert list_connected_addresses(connector)[-1] == PUBLIC_ADDRESS


def test_resolves_an_international_name_in_ascii():
    connector = create_connector(PUBLIC_ADDRESS)

    connector.connect("Mail.Bücher.test.", 993, 1)

    connector.resolve_host.assert_called_once_with("mail.xn--bcher-kva.test")


def test_ipv6_literal_is_resolved_without_brackets_and_zone():
    connector = create_connector(OTHER_PUBLIC_ADDRESS)

    connector.connect(f"[{OTHER_PUBLIC_ADDRESS}%eth0]", 993, 1)

    connector.resolve_host.assert_called_once_with(OTHER_PUBLIC_ADDRESS)


def test_unknown_host_is_not_found():
    connector = create_connector()
    connector.resolve_host.side_effect = socket.gaierror(socket.EAI_NONAME, "Unknown name")

    assert get_error_code(connector) is ErrorCode.HOST_NOT_FOUND


@pytest.mark.parametrize("host", ["a..test", "a/b.test", f"{'a' * 64}.test"])
def test_malformed_host_is_not_found(host):
    assert get_error_code(create_connector(PUBLIC_ADDRESS), host) is ErrorCode.HOST_NOT_FOUND


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(ConnectionRefusedError(), ErrorCode.HOST_UNREACHABLE), (TimeoutError(), ErrorCode.TIMEOUT)],
)
def test_connection_failure_has_its_code(error, expected_code):
    connector = create_connector(PUBLIC_ADDRESS)
    connector.open_socket.side_effect = error

    assert get_error_code(connector) is expected_code
