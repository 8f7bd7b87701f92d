import pytest

from braid.mail.imap.roles import ListedMailbox, assign_roles


def create_mailbox(path, *attributes):
    parent_path, _, name = path.rpartition("/")
    return ListedMailbox(path, name, parent_path or None, frozenset(attributes))


def assign_plain_roles(*mailboxes):
    return assign_roles(mailboxes, has_labels=False)


@pytest.mark.parametrize(
    ("path", "role"),
    [
        ("Sent Messages", "SENT"),
        ("GESENDETE OBJEKTE", "SENT"),
        ("Éléments supprimés", "TRASH"),
        ("Borradores", "DRAFTS"),
        ("Архив", "ARCHIVE"),
        ("迷惑メール", "SPAM"),
        ("INBOX/Trash", "TRASH"),
    ],
)
def test_well_known_name_gives_a_role(path, role):
    assert assign_plain_roles(create_mailbox(path))[role] == path


def test_attribute_wins_over_name():
    roles = assign_plain_roles(create_mailbox("Sent"), create_mailbox("Out", "\\sent"))
    assert roles["SENT"] == "Out"


def test_mailbox_with_an_attribute_gets_no_second_role_from_its_name():
    assert "ARCHIVE" not in assign_plain_roles(create_mailbox("Archive", "\\all"))


def test_nested_user_folder_gets_no_role():
    assert "TRASH" not in assign_plain_roles(create_mailbox("Projects/Trash"))


def test_unselectable_mailbox_gets_no_role():
    assert "ARCHIVE" not in assign_plain_roles(create_mailbox("Archive", "\\noselect"))
