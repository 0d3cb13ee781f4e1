"""Imports every model, so that `metadata` describes the whole schema."""

import denkas.auctions.models
import denkas.auth.models
import denkas.blocks.models
import denkas.categories.models
import denkas.complaints.models
import denkas.items.models
import denkas.matches.models
import denkas.meetings.models
import denkas.messages.models
import denkas.moderation.models
import denkas.notifications.models
import denkas.photos.models
import denkas.rate_limits.models
import denkas.ratings.models
import denkas.saved.models
import denkas.trade_requests.models
import denkas.users.models  # noqa: F401
from denkas.database import Base

metadata = Base.metadata
