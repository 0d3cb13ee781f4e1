from sqlalchemy import func, select

from denkas.items.deadlines import build_state_predicate
from denkas.items.models import Item, ItemState
from denkas.items.presenters import present_cards
from denkas.items.schemas import ItemCard
from denkas.listings.schemas import ItemCounts, OwnItemsQuery
from denkas.pagination import Page, fetch_page
from denkas.runtime import Transaction
from denkas.users.models import User


async def list_own_items(
    transaction: Transaction, owner: User, query: OwnItemsQuery
) -> Page[ItemCard]:
    statement = select(Item).where(Item.owner_id == owner.id)
    if query.state is not None:
        statement = statement.where(build_state_predicate(query.state, transaction.now))
    items, next_cursor = await fetch_page(transaction.session, statement, query, Item.created_at)
    return Page(results=await present_cards(transaction, owner, items), next_cursor=next_cursor)


async def count_own_items(transaction: Transaction, owner: User) -> ItemCounts:
    state_counts = [
        func.count().filter(build_state_predicate(state, transaction.now)).label(state.value)
        for state in ItemState
    ]
    statement = select(func.count().label("total"), *state_counts).where(Item.owner_id == owner.id)
    return ItemCounts.model_validate((await transaction.session.execute(statement)).one())
