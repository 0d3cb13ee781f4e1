"""Download my data."""

from datetime import timedelta

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import or_, select

from denkas.accounts.export_sections import EXPORT_SECTIONS, ExportSection
from denkas.accounts.schemas import DataExport, ExportedRow
from denkas.photos.storage import PhotoSize
from denkas.photos.urls import build_signed_url
from denkas.rate_limits.service import RateLimit, enforce_rate_limit
from denkas.runtime import Transaction
from denkas.users.models import User
from denkas.users.queries import present_me

EXPORT_RATE_LIMIT = RateLimit("data_export", 10, timedelta(hours=1))


async def export_data(transaction: Transaction, user: User, base_url: str) -> DataExport:
    """Collect the user's records. Each photo gets a short-lived URL under `base_url`."""
    await enforce_rate_limit(transaction, EXPORT_RATE_LIMIT, user.id)
    records = {
        name: await _load_rows(transaction, user, section)
        for name, section in EXPORT_SECTIONS.items()
    }
    for photo in records["photos"]:
        path = build_signed_url(transaction, str(photo["key"]), PhotoSize.FULL)
        photo["temporaryUrl"] = base_url.removesuffix("/") + path
    return DataExport(
        exported_at=transaction.now,
        profile=await present_me(transaction, user),
        rules_accepted_at=user.rules_accepted_at,
        records=records,
    )


async def _load_rows(
    transaction: Transaction, user: User, section: ExportSection
) -> list[ExportedRow]:
    """Return the section's rows in the order of its first column that is not `id`."""
    model = section.references[0].class_
    columns = [getattr(model, name).label(to_camel(name)) for name in section.column_names.split()]
    statement = (
        select(*columns)
        .where(or_(*(column == user.id for column in section.references)), section.condition)
        .order_by(next(column for column in columns if column.name != "id"))
    )
    result = await transaction.session.execute(statement, {"now": transaction.now})
    return [to_jsonable_python(dict(row)) for row in result.mappings()]
