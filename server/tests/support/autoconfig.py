"""Builders for autoconfig documents."""


def build_server_element(server_type, host, socket_type="SSL", port=993, username="%EMAILADDRESS%"):
    tag = "outgoingServer" if server_type == "smtp" else "incomingServer"
    return (
        f'<{tag} type="{server_type}"><hostname>{host}</hostname><port>{port}</port>'
        f"<socketType>{socket_type}</socketType><username>{username}</username></{tag}>"
    )


def build_autoconfig(*server_elements):
    servers = "".join(server_elements)
    return f"<clientConfig><emailProvider>{servers}</emailProvider></clientConfig>".encode()
