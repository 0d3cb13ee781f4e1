"""Every feature's router."""

from fastapi import APIRouter

from denkas.accounts.router import router as accounts_router
from denkas.auctions.router import router as auctions_router
from denkas.auth.router import router as auth_router
from denkas.blocks.router import router as blocks_router
from denkas.categories.router import router as categories_router
from denkas.cities.router import router as cities_router
from denkas.complaints.router import router as complaints_router
from denkas.feed.router import router as feed_router
from denkas.health.router import router as health_router
from denkas.inbox.router import router as inbox_router
from denkas.listings.router import router as listings_router
from denkas.meetings.router import router as meetings_router
from denkas.messages.router import router as messages_router
from denkas.moderation.router import router as moderation_router
from denkas.negotiation.router import router as negotiation_router
from denkas.notifications.router import router as notifications_router
from denkas.photos.router import router as photos_router
from denkas.ratings.router import router as ratings_router
from denkas.saved.router import router as saved_router
from denkas.trade_requests.router import router as trade_requests_router
from denkas.traders.router import router as traders_router
from denkas.web.router import router as web_router

ROUTERS: list[APIRouter] = [
    accounts_router,
    auctions_router,
    auth_router,
    blocks_router,
    categories_router,
    cities_router,
    complaints_router,
    feed_router,
    health_router,
    inbox_router,
    listings_router,
    meetings_router,
    messages_router,
    moderation_router,
    negotiation_router,
    notifications_router,
    photos_router,
    ratings_router,
    saved_router,
    trade_requests_router,
    traders_router,
    web_router,
]
