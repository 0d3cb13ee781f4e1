import hmac

from denkas.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return an HMAC of `value`. `purpose` keeps a hash from being valid for another use."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()
