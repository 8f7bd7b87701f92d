import pytest
from hypothesis import given
from hypothesis import strategies as st

from braid.mail.imap.uid_set import MAX_UID, compress_uids, expand_uids, format_uid_batches
from tests.support.error_codes import expect_error_code


@given(st.sets(st.integers(1, 50) | st.integers(1, MAX_UID)))
def test_expanding_reverses_compressing(uids):
    assert expand_uids(compress_uids(uids)) == sorted(uids)


@pytest.mark.parametrize("entry", ["0", "1:*", "1,2", "-1", "1:2:3", "٣", str(MAX_UID + 1)])
def test_invalid_entry_is_refused(entry):
    with expect_error_code("invalid_request"):
        expand_uids([entry])


def test_huge_range_is_refused_without_expanding_it():
    with expect_error_code("size_limit_exceeded"):
        expand_uids([f"1:{MAX_UID}"])


def test_batch_of_the_longest_uids_fits_a_command_line():
    uids = range(MAX_UID - 10_000, MAX_UID, 2)
    assert max(map(len, format_uid_batches(uids))) < 8000
