from datetime import datetime

from denkas.schemas import Schema
from denkas.users.schemas import UserSummary


class BlockedUser(Schema):
    user: UserSummary
    blocked_at: datetime
