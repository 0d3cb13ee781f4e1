"""Device registration and the writing side of the push outbox."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import insert

from denkas.auth.models import SignInSession
from denkas.database import lock_row
from denkas.errors import ApiError, ErrorCode
from denkas.notifications.models import DeviceToken, NotificationTopic, PendingPush
from denkas.notifications.schemas import DeviceRegistration
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import Language, User


@dataclass(frozen=True)
class PushTemplate:
    """The text of one kind of notification. Each feature lists its own in `pushes.py`."""

    topic: NotificationTopic
    # The deep-link path that a tap opens. Like the texts, it is a `str.format` template.
    path: str
    title_and_body: Mapping[Language, tuple[str, str]]


async def register_device(
    transaction: Transaction, user: User, sign_in_session_id: UUID, body: DeviceRegistration
) -> None:
    """Keep one token per sign-in session, and one sign-in session per token."""
    await lock_users(transaction, user)
    if not await lock_row(
        transaction.session, SignInSession, SignInSession.id == sign_in_session_id
    ):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The sign-in session has ended.")
    has_token = DeviceToken.token == body.token
    has_session = DeviceToken.sign_in_session_id == sign_in_session_id
    # Deleting a token also deletes its pending pushes, which may belong to a previous account.
    await transaction.session.execute(
        delete(DeviceToken).where((has_token & ~has_session) | (has_session & ~has_token))
    )
    await transaction.session.execute(
        insert(DeviceToken)
        .values(
            token=body.token,
            platform=body.platform,
            user_id=user.id,
            sign_in_session_id=sign_in_session_id,
        )
        .on_conflict_do_nothing()
    )


async def queue_push(
    transaction: Transaction,
    recipient_id: UUID,
    template: PushTemplate,
    named_user: User | None = None,
    **parameters: object,
) -> None:
    await queue_pushes(transaction, {recipient_id}, template, named_user, **parameters)


async def queue_pushes(
    transaction: Transaction,
    recipient_ids: Set[UUID],
    template: PushTemplate,
    named_user: User | None = None,
    **parameters: object,
) -> None:
    """Add a push for each device of each recipient to the outbox, in the recipient's language.

    `named_user` supplies the template's `{name}`.
    """
    if transaction.runtime.push_sender is None or not recipient_ids:
        return
    if named_user is not None:
        parameters["name"] = named_user.display_name
    devices = await transaction.session.execute(
        select(DeviceToken.token, User.language)
        .join(User)
        .where(
            # One array parameter: a statement can have at most 65,535 parameters.
            User.id == any_(literal(list(recipient_ids), ARRAY(Uuid))),
            ~User.muted_notification_topics.contains([template.topic]),
        )
        # Keeps a concurrent sign-out from deleting the token before the push refers to it.
        .with_for_update(read=True, key_share=True, of=DeviceToken)
    )
    for token, language in devices:
        title, body = template.title_and_body[language]
        transaction.session.add(
            PendingPush(
                token=token,
                named_user_id=named_user.id if named_user else None,
                title=title.format(**parameters),
                body=body.format(**parameters),
                data={"path": template.path.format(**parameters)},
                created_at=transaction.now,
                next_attempt_at=transaction.now,
            )
        )
