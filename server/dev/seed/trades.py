"""Deniz's requests and chats, one at every stage of a trade."""

from datetime import timedelta

from denkas.complaints.models import ComplaintReason
from denkas.complaints.schemas import NewComplaint
from denkas.complaints.service import file_complaint
from denkas.matches.models import CancelReason
from denkas.meetings.schemas import NewMeeting
from denkas.meetings.service import accept_meeting, propose_meeting
from denkas.negotiation.ending import cancel_trade, mark_completed
from denkas.negotiation.schemas import Cancellation
from denkas.trade_requests.answering import decline_request
from dev.seed.marketplace import Marketplace


async def seed_trades(market: Marketplace) -> None:
    await _seed_completed_trade(market)
    await _seed_reported_trade(market)
    await _seed_trade_with_meeting(market)
    await _seed_requests(market)
    await _seed_negotiation(market)


async def _seed_completed_trade(market: Marketplace) -> None:
    match = await market.create_match("stool", "lamp", "Taburem lambanla takas olur mu?")
    await market.set_prices(match, {"deniz": 600, "zeynep": 600})
    await market.agree_to_prices(match, "deniz", "zeynep")
    for name in ("deniz", "zeynep"):
        await mark_completed(market.advance_clock(), market.users[name], match.id)
    await market.send_message(match, "zeynep", "Teşekkürler, lambayı güle güle kullan!")


async def _seed_reported_trade(market: Marketplace) -> None:
    deniz = market.users["deniz"]
    match = await market.create_match("cactus", "basketball")
    await market.send_message(match, "onur", "Başka isteyen de var, 200 TL kapora atar mısın?")
    complaint = NewComplaint(
        target_user_id=market.users["onur"].id,
        match_id=match.id,
        reason=ComplaintReason.SCAM,
        text="Buluşmadan önce para istedi.",
    )
    await file_complaint(market.advance_clock(), deniz, complaint)
    cancellation = Cancellation(reason=CancelReason.NO_LONGER_INTERESTED)
    await cancel_trade(market.advance_clock(), deniz, match.id, cancellation)


async def _seed_trade_with_meeting(market: Marketplace) -> None:
    match = await market.create_match("monitor", "tablet", "Monitör ilgini çeker mi?")
    await market.set_prices(match, {"can": 7500, "deniz": 6800})
    await market.agree_to_prices(match, "can", "deniz")
    await market.send_message(match, "deniz", "Harika. Kadıköy sana uyar mı?")
    transaction = market.advance_clock()
    starts_at = transaction.now.replace(hour=11, minute=30, second=0, microsecond=0)
    proposal = NewMeeting(
        place_name="Kadıköy vapur iskelesi",
        lat=40.9928,
        lng=29.0227,
        starts_at=starts_at + timedelta(days=2),
    )
    meeting = await propose_meeting(transaction, market.users["can"], match.id, proposal)
    await accept_meeting(market.advance_clock(), market.users["deniz"], meeting.id)


async def _seed_requests(market: Marketplace) -> None:
    for offered_name in ("curved_monitor", "compact", "desk"):
        await market.send_request(offered_name, "leather_sofa")
    await market.send_request("tripod", "tent")
    await market.send_request("skateboard", "chairs")
    request = await market.send_request("basketball", "mouse")
    await decline_request(market.advance_clock(), market.users["mert"], request.id)
    await market.send_request("keyboard", "skateboard", "Hafta sonu müsaitim.")


async def _seed_negotiation(market: Marketplace) -> None:
    match = await market.create_match("slr", "armchair", "Merhaba! Kumaşta leke var mı?")
    await market.send_message(match, "deniz", "Yok, yeni temizlendi.")
    await market.set_prices(match, {"deniz": 8500, "elif": 7200})
    await market.set_prices(match, {"deniz": 8000})
    await market.send_message(match, "elif", "Bana uyar. Askısını ve filmleri de veririm.")
    await market.agree_to_prices(match, "elif")
