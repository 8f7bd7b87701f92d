"""Starts and stops Dovecot with its relay and its control endpoint."""

import grp
import os
import pwd
import shutil
import socket
import ssl
import subprocess
import tempfile
import threading
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from string import Template

import trustme
from aiosmtpd.controller import Controller
from imapclient import IMAPClient

from dev.mailserver.control import ControlServer
from dev.mailserver.relay import RelayHandler
from dev.mailserver.users import MailUser, UserDirectory

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 30
SERVICES = ("imap", "imaps", "pop3", "pop3s", "submission", "submissions", "lmtp", "relay")


@dataclass(frozen=True)
class MailServer:
    """`ports` is keyed by service. The ports without implicit TLS also offer STARTTLS."""

    host: str
    ports: dict[str, int]
    ca_path: Path
    log_path: Path
    control_url: str
    users: UserDirectory

    def create_ssl_context(self) -> ssl.SSLContext:
        return ssl.create_default_context(cafile=self.ca_path)

    def connect_imap(self, user: MailUser) -> IMAPClient:
        """Returns a logged-in client, which acts as the user's other mail program."""
        client = IMAPClient(self.host, self.ports["imap"], ssl=False)
        client.plain_login(user.username, user.password)
        return client


@contextmanager
def run_mail_server() -> Iterator[MailServer]:
    executable = _find_dovecot()
    # Dovecot refuses to handle mail as root.
    account = pwd.getpwnam("nobody") if os.getuid() == 0 else pwd.getpwuid(os.getuid())
    system_group = grp.getgrgid(account.pw_gid).gr_name
    with ExitStack() as stack:
        root = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix="braid-mail-")))
        root.chmod(0o755)
        users = UserDirectory(root, account.pw_name, system_group)
        control_url = stack.enter_context(_run_control_server(users))
        ports = _find_free_ports()
        relay = Controller(
            RelayHandler(users, ports["lmtp"]),
            hostname=HOST,
            port=ports["relay"],
            server_hostname="relay.braid.test",
            ready_timeout=STARTUP_TIMEOUT_SECONDS,
            data_size_limit=0,
        )
        relay.start()
        stack.callback(relay.stop)
        _write_certificates(root)
        config_path = _write_config(root, ports, control_url, account.pw_name, system_group)
        process = stack.enter_context(subprocess.Popen([executable, "-F", "-c", config_path]))
        stack.callback(process.terminate)
        _wait_for_port(ports["imap"], process)
        yield MailServer(HOST, ports, root / "ca.pem", root / "dovecot.log", control_url, users)


def _find_dovecot() -> str:
    executable = shutil.which("dovecot", path=f"{os.environ['PATH']}{os.pathsep}/usr/sbin")
    if executable is None:
        raise RuntimeError(
            "Dovecot 2.3 is not installed. On Debian, install dovecot-imapd, dovecot-pop3d, "
            "dovecot-submissiond and dovecot-lmtpd."
        )
    return executable


def _find_free_ports() -> dict[str, int]:
    with ExitStack() as stack:
        listeners = {
            name: stack.enter_context(socket.create_server((HOST, 0))) for name in SERVICES
        }
        return {name: listener.getsockname()[1] for name, listener in listeners.items()}


@contextmanager
def _run_control_server(users: UserDirectory) -> Iterator[str]:
    with ControlServer(users) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield f"http://{HOST}:{server.server_port}"
        finally:
            server.shutdown()


def _write_certificates(root: Path) -> None:
    authority = trustme.CA()
    authority.cert_pem.write_to_path(root / "ca.pem")
    certificate = authority.issue_cert("localhost", HOST)
    certificate.private_key_and_cert_chain_pem.write_to_path(root / "server.pem")


def _write_config(
    root: Path, ports: dict[str, int], control_url: str, system_user: str, system_group: str
) -> Path:
    (root / "oauth2.conf").write_text(
        f"introspection_url = {control_url}/introspect\n"
        "introspection_mode = post\n"
        "username_attribute = email\n"
        "active_attribute = active\n"
        "active_value = true\n"
    )
    template = Template(Path(__file__).with_name("dovecot.conf").read_text())
    config_path = root / "dovecot.conf"
    config_path.write_text(
        template.substitute(
            {f"{name}_port": port for name, port in ports.items()},
            root=root,
            instance_name=root.name,
            system_user=system_user,
            system_group=system_group,
        )
    )
    return config_path


def _wait_for_port(port: int, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.02)
    raise RuntimeError(f"Dovecot did not listen on port {port} (exit code {process.poll()}).")
