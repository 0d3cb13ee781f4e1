from pydantic import Field, StrictBool, StrictInt

from denkas.matches.models import CancelReason
from denkas.schemas import Schema


class PriceChange(Schema):
    price: StrictInt = Field(ge=1, le=10_000_000, description="Whole Turkish lira.")


class Agreement(Schema):
    price_version: StrictInt = Field(description="The version that the user saw.")


class Cancellation(Schema):
    reason: CancelReason
    withdraw_own_item: StrictBool = False
