"""A message that is an attachment of another."""

from datetime import datetime

from braid.models.base import ApiModel
from braid.models.message import Address, MessageBody


class AttachedMessage(ApiModel):
    subject: str
    sender: Address
    to: list[Address]
    cc: list[Address]
    date: datetime | None
    body: MessageBody
