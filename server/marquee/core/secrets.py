"""Keyed hashes and invitation codes."""

import hmac
import secrets

from marquee.core.settings import get_settings

# Omits 0, O, 1, I and L, which people confuse when they type a code.
INVITATION_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITATION_CODE_LENGTH = 10


def hash_secret(purpose: str, value: str) -> str:
    """`purpose` keeps a hash made for one use from being valid for another."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def is_hash_of(expected_hash: str, purpose: str, value: str) -> bool:
    return hmac.compare_digest(expected_hash.encode(), hash_secret(purpose, value).encode())


def generate_invitation_code() -> str:
    code = "".join(secrets.choice(INVITATION_CODE_ALPHABET) for _ in range(INVITATION_CODE_LENGTH))
    return f"{code[:5]}-{code[5:]}"


def hash_invitation_code(code: str) -> str:
    """Ignores case, spaces and hyphens."""
    return hash_secret("invitation", "".join(filter(str.isalnum, code)).upper())
