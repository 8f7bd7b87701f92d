from contextlib import contextmanager

import pytest

from braid.errors import GatewayError


@contextmanager
def expect_error_code(code):
    with pytest.raises(GatewayError) as raised:
        yield raised
    assert raised.value.code == code
