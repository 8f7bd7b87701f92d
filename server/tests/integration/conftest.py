import pytest

from dev.mailserver.server import run_mail_server


@pytest.fixture(scope="session")
def mail_server():
    with run_mail_server() as server:
        yield server


@pytest.fixture
def mail_user(mail_server):
    return mail_server.users.create_user()
