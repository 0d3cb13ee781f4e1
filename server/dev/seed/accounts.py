from denkas.accounts.profile import complete_onboarding
from denkas.runtime import Transaction
from denkas.users.models import Language, Role, User
from denkas.users.schemas import Onboarding

MODERATOR_EMAIL = "moderator@example.com"
ISTANBUL = 34


async def create_user(
    transaction: Transaction,
    email: str,
    display_name: str,
    district: str,
    city_code: int = ISTANBUL,
) -> User:
    user = User(identifier=email, created_at=transaction.now)
    transaction.session.add(user)
    await transaction.session.flush()
    onboarding = Onboarding(
        display_name=display_name,
        city_code=city_code,
        district=district,
        is_minor=False,
        language=Language.TR,
        accepts_rules=True,
    )
    await complete_onboarding(transaction, user, onboarding)
    return user


async def create_moderator(transaction: Transaction) -> User:
    moderator = await create_user(transaction, MODERATOR_EMAIL, "Nehir", "Kadıköy")
    moderator.role = Role.MODERATOR
    return moderator
