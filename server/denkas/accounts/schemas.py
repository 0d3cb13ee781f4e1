from datetime import datetime
from typing import Literal

from pydantic import Field, JsonValue

from denkas.pagination import PageQuery
from denkas.schemas import Schema
from denkas.users.schemas import Me

ExportedRow = dict[str, JsonValue]


class DataExport(Schema):
    exported_at: datetime
    profile: Me
    rules_accepted_at: datetime | None
    records: dict[str, list[ExportedRow]] = Field(description="Rows by the kind of record.")


class TradeHistoryQuery(PageQuery):
    state: Literal["completed", "cancelled"]


class SupportContact(Schema):
    email: str
