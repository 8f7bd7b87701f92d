"""Keyed hashes, which identify a value in storage without revealing it."""

import hmac
import json

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, *parts: str) -> str:
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, json.dumps(parts).encode(), "sha256").hex()
