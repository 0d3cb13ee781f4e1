"""The six value bands, from 0 (under 1,000 TL) to 5 (over 50,000 TL)."""

from typing import Annotated

from pydantic import Field

BANDS = range(6)

Band = Annotated[int, Field(ge=BANDS[0], le=BANDS[-1])]
