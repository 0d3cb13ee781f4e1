from denkas.realtime.events import publish_event
from denkas.runtime import Transaction
from denkas.users.models import User, UserStatus
from denkas.users.queries import present_me


async def publish_user_update(transaction: Transaction, user: User) -> None:
    """Send the user's devices their own account. A deleted user has neither."""
    if user.status != UserStatus.DELETED:
        me = await present_me(transaction, user)
        await publish_event(transaction, user.id, "user:update", me)
