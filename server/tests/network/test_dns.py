from unittest.mock import Mock

import dns.exception
import dns.rdata
import dns.resolver
import pytest

from braid.errors import GatewayError
from braid.network.dns import SrvRecord, SystemDnsResolver


def create_resolver(record_type, *record_texts):
    records = [dns.rdata.from_text("IN", record_type, text) for text in record_texts]
    return SystemDnsResolver(Mock(return_value=records))


def test_joins_the_strings_of_a_txt_record():
    assert create_resolver("TXT", '"v=BIM" "I1"').resolve_txt("a.test") == ["v=BIMI1"]


def test_orders_mx_hosts_by_preference():
    resolver = create_resolver("MX", "20 backup.test.", "10 MAIN.test.")

    assert resolver.resolve_mx("a.test") == ["main.test", "backup.test"]


def test_orders_srv_records_by_priority():
    resolver = create_resolver("SRV", "20 0 1993 backup.test.", "10 0 993 main.test.")

    assert resolver.resolve_srv("a.test")[0] == SrvRecord("main.test", 993)


def test_srv_target_of_a_dot_means_no_service():
    assert create_resolver("SRV", "0 0 0 .").resolve_srv("a.test") == []


def test_unknown_name_has_no_records():
    assert SystemDnsResolver(Mock(side_effect=dns.resolver.NXDOMAIN)).resolve_mx("a.test") == []


def test_timeout_is_not_an_absent_record():
    with pytest.raises(GatewayError):
        SystemDnsResolver(Mock(side_effect=dns.exception.Timeout)).resolve_mx("a.test")
