"""Mailbox roles, from LIST attributes and then from well-known names."""

from collections.abc import Sequence
from dataclasses import dataclass

from braid.models.sync import MailboxRole

INBOX = "INBOX"

# \Spam, \AllMail and \Starred come from XLIST, whose attributes Yandex also sends for LIST.
_ATTRIBUTE_ROLES: dict[str, MailboxRole] = {
    "\\sent": "SENT",
    "\\drafts": "DRAFTS",
    "\\archive": "ARCHIVE",
    "\\all": "ALL",
    "\\allmail": "ALL",
    "\\trash": "TRASH",
    "\\junk": "SPAM",
    "\\spam": "SPAM",
    "\\important": "IMPORTANT",
    "\\flagged": "STARRED",
    "\\starred": "STARRED",
}

# Case-folded. Where an account has several matches, the earliest name wins.
_ROLE_NAMES: dict[MailboxRole, str] = {
    "SENT": (
        "sent items|sent messages|sent|sent mail|sent-mail|gesendete elemente|gesendete objekte|"
        "gesendet|éléments envoyés|messages envoyés|envoyés|elementos enviados|itens enviados|"
        "enviados|enviadas|posta inviata|inviata|inviati|verzonden items|verzonden|skickat|"
        "skickade objekt|sendt|sendte elementer|sendt post|lähetetyt|elementy wysłane|wysłane|"
        "odeslaná pošta|odeslané|elküldött elemek|gönderilmiş öğeler|gönderilenler|απεσταλμένα|"
        "отправленные|надіслані|送信済みアイテム|送信済み|已发送邮件|已发送|寄件備份|"
        "보낸 편지함|보낸편지함|العناصر المرسلة|פריטים שנשלחו"
    ),
    "DRAFTS": (
        "drafts|draft|entwürfe|brouillons|borradores|rascunhos|bozze|concepten|utkast|kladder|"
        "luonnokset|wersje robocze|kopie robocze|robocze|koncepty|piszkozatok|taslaklar|πρόχειρα|"
        "черновики|чернетки|下書き|草稿箱|草稿|임시 보관함|임시보관함|المسودات|טיוטות"
    ),
    "ARCHIVE": (
        "archive|archives|archiv|archivo|archivados|arquivo morto|arquivo|archivio|archief|arkiv|"
        "arkisto|archiwum|archívum|arşiv|αρχειοθέτηση|архив|архів|アーカイブ|存档|归档|封存|보관|"
        "الأرشيف|ארכיון"
    ),
    "TRASH": (
        "deleted items|deleted messages|trash|deleted|bin|gelöschte elemente|gelöschte objekte|"
        "papierkorb|gelöscht|éléments supprimés|corbeille|elementos eliminados|papelera|"
        "itens excluídos|itens eliminados|lixeira|posta eliminata|cestino|verwijderde items|"
        "prullenbak|papperskorg|borttaget|papirkurv|slettede elementer|slettet post|roskakori|"
        "poistetut|elementy usunięte|kosz|odstraněná pošta|koš|törölt elemek|silinmiş öğeler|"
        "çöp kutusu|διαγραμμένα|удаленные|удалённые|корзина|видалені|кошик|削除済みアイテム|ごみ箱|"
        "ゴミ箱|已删除邮件|已删除|刪除的郵件|垃圾桶|지운 편지함|휴지통|"
        "العناصر المحذوفة|פריטים שנמחקו"
    ),
    "SPAM": (
        "junk email|junk e-mail|junk|spam|junk mail|bulk mail|bulk|junk-e-mail|spamverdacht|"
        "courrier indésirable|indésirables|pourriel|correo no deseado|lixo eletrônico|"
        "posta indesiderata|ongewenste e-mail|skräppost|søppelpost|uønsket mail|roskaposti|"
        "wiadomości-śmieci|nevyžádaná pošta|levélszemét|gereksiz e-posta|спам|"
        "нежелательная почта|迷惑メール|垃圾邮件|垃圾郵件|정크 메일|스팸편지함|דואר זבל"
    ),
}


@dataclass(frozen=True)
class ListedMailbox:
    path: str
    name: str
    parent_path: str | None
    # Lowercase.
    attributes: frozenset[str]

    @property
    def is_selectable(self) -> bool:
        return self.attributes.isdisjoint({"\\noselect", "\\nonexistent"})


def assign_roles(mailboxes: Sequence[ListedMailbox], has_labels: bool) -> dict[MailboxRole, str]:
    """Returns the path for each role. A role has one mailbox, and a mailbox has one role."""
    role_paths: dict[MailboxRole, str] = {"INBOX": INBOX}
    selectable_mailboxes = [mailbox for mailbox in mailboxes if mailbox.is_selectable]

    def assign_role(role: MailboxRole, path: str | None) -> None:
        if path is not None and path not in role_paths.values():
            role_paths.setdefault(role, path)

    for mailbox in selectable_mailboxes:
        for attribute in sorted(mailbox.attributes & _ATTRIBUTE_ROLES.keys()):
            assign_role(_ATTRIBUTE_ROLES[attribute], mailbox.path)
    # Gmail marks every system mailbox, so one that is merely named "Archive" is a user's label.
    if has_labels:
        return role_paths
    # Courier and some Cyrus servers keep every mailbox below INBOX.
    for parent_path in (None, INBOX):
        paths_by_name = {
            mailbox.name.casefold(): mailbox.path
            for mailbox in selectable_mailboxes
            if mailbox.parent_path == parent_path
        }
        for role, names in _ROLE_NAMES.items():
            for name in names.split("|"):
                assign_role(role, paths_by_name.get(name))
    return role_paths
