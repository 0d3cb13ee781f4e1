from sqlalchemy import select

from denkas.items.models import Item
from denkas.items.presenters import present_cards
from denkas.items.schemas import ItemCard
from denkas.listings.schemas import OwnItemsQuery
from denkas.pagination import Page, fetch_page
from denkas.runtime import Transaction
from denkas.users.models import User


async def list_own_items(
    transaction: Transaction, owner: User, query: OwnItemsQuery
) -> Page[ItemCard]:
    statement = select(Item).where(Item.owner_id == owner.id)
    if query.state is not None:
        statement = statement.where(Item.state == query.state)
    items, next_cursor = await fetch_page(transaction.session, statement, query, Item.created_at)
    return Page(results=await present_cards(transaction, owner, items), next_cursor=next_cursor)
