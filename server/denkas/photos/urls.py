"""Photo URLs: public for approved photos, signed and short-lived for the others."""

import hmac

from denkas.photos.storage import PhotoSize
from denkas.runtime import Transaction
from denkas.signing import compute_keyed_hash

# An expiry is a multiple of this, so that the app's image cache sees one URL for that long.
SIGNED_URL_PERIOD_SECONDS = 30 * 60


def build_public_url(key: str, size: PhotoSize) -> str:
    return f"/photos/{key}/{size}"


def build_signed_url(transaction: Transaction, key: str, size: PhotoSize) -> str:
    current_period = int(transaction.now.timestamp()) // SIGNED_URL_PERIOD_SECONDS
    expires = (current_period + 2) * SIGNED_URL_PERIOD_SECONDS
    signature = _compute_signature(transaction, key, expires)
    return f"{build_public_url(key, size)}?expires={expires}&signature={signature}"


def is_signature_valid(transaction: Transaction, key: str, expires: int, signature: str) -> bool:
    expected_signature = _compute_signature(transaction, key, expires)
    is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
    return is_authentic and transaction.now.timestamp() < expires


def _compute_signature(transaction: Transaction, key: str, expires: int) -> str:
    return compute_keyed_hash(transaction.runtime.settings, "photo_url", f"{key}:{expires}")
