"""The base class and the constrained string types shared by all API models."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# CR, LF and NUL would end or corrupt a protocol command or a header line.
SINGLE_LINE_PATTERN = r"^[^\r\n\x00]*$"
MAX_MAILBOX_PATH_LENGTH = 1000

ProtocolText = Annotated[str, StringConstraints(pattern=SINGLE_LINE_PATTERN, max_length=1000)]
MailboxPath = Annotated[
    str,
    StringConstraints(
        pattern=SINGLE_LINE_PATTERN, min_length=1, max_length=MAX_MAILBOX_PATH_LENGTH
    ),
]

# An IMAP UID in decimal, or a POP UIDL.
Uid = Annotated[str, StringConstraints(pattern=r"^[\x21-\x7e]+$", max_length=200)]

# UIDs. For IMAP an entry may also be an inclusive range such as "10:25".
UidSet = list[Uid]


class ApiModel(BaseModel):
    """Uses snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )
