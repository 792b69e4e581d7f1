import base64
import hashlib
import unicodedata

import bcrypt


def hash_password(password: str, rounds: int) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt(rounds)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())


def _digest_password(password: str) -> bytes:
    """Fit any password into bcrypt's 72 bytes. Keyboards differ in how they compose accents."""
    normalized_password = unicodedata.normalize("NFC", password)
    return base64.b64encode(hashlib.sha256(normalized_password.encode()).digest())
