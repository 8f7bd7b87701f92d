"""Raw messages for the backend tests."""

from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime

NOW = datetime.now(UTC).replace(microsecond=0)


def get_past_time(days):
    return NOW - timedelta(days=days)


def create_raw_message(
    subject, *, text="Hello", html=None, attachment=None, received_at=NOW, headers=None
):
    message = EmailMessage(SMTP)
    fields = {
        "Received": f"by mx.example.test; {format_datetime(received_at)}",
        "From": "Ann Lee <ann@example.test>",
        "To": "bob@example.test",
        "Subject": subject,
        "Date": format_datetime(received_at),
        "Message-ID": f"<{subject.encode().hex()[:40]}@example.test>",
        **(headers or {}),
    }
    for name, value in fields.items():
        if value is not None:
            message[name] = value
    message.set_content(text)
    if html:
        message.add_alternative(html, subtype="html")
    if attachment is not None:
        message.add_attachment(attachment, "application", "pdf", filename="résumé.pdf")
    return message.as_bytes()
