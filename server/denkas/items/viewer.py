"""The bind parameters through which a statement that is built once learns who asks, and when."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, Uuid, bindparam

from denkas.runtime import Transaction
from denkas.users.models import User

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())
NOW: BindParameter[datetime] = bindparam("now", type_=DateTime(timezone=True))


def bind_viewer(transaction: Transaction, viewer: User) -> dict[str, object]:
    return {VIEWER_ID.key: viewer.id, NOW.key: transaction.now}
