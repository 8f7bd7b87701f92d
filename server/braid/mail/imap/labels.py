"""Translation between Gmail labels and mailbox paths."""

from collections.abc import Iterable

from braid.mail.imap.client import decode_mailbox, quote_mailbox
from braid.models.sync import MailboxRole

ROLE_LABELS: dict[MailboxRole, str] = {
    "INBOX": "\\Inbox",
    "SENT": "\\Sent",
    "DRAFTS": "\\Draft",
    "IMPORTANT": "\\Important",
    "STARRED": "\\Starred",
    "TRASH": "\\Trash",
    "SPAM": "\\Spam",
}
# Gmail's documentation spells the label \Drafts, and its servers \Draft.
_LABEL_ROLES: dict[str, MailboxRole] = {
    **{label: role for role, label in ROLE_LABELS.items()},
    "\\Drafts": "DRAFTS",
}


def get_label_paths(
    labels: Iterable[bytes | int], selected_path: str, role_paths: dict[MailboxRole, str]
) -> list[str]:
    """Returns every mailbox that holds a message. FETCH omits the selected mailbox's own label."""
    # A message in Trash or Spam keeps its labels but is listed in no other mailbox.
    if selected_path in (role_paths.get("TRASH"), role_paths.get("SPAM")):
        return [selected_path]
    paths = [selected_path, role_paths.get("ALL")]
    for label in labels:
        name = decode_mailbox(label)
        if not name.startswith("\\"):
            paths.append(name)
        elif name in _LABEL_ROLES:
            paths.append(role_paths.get(_LABEL_ROLES[name]))
    return sorted({path for path in paths if path})


def format_label(path: str, role_paths: dict[MailboxRole, str]) -> str:
    """Returns the X-GM-LABELS value for the mailbox `path`."""
    for role, label in ROLE_LABELS.items():
        if role_paths.get(role) == path:
            return label
    return quote_mailbox(path)
