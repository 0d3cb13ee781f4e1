from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.matches.schemas import MatchResponse
from denkas.meetings import queries, service
from denkas.meetings.schemas import MeetingResponse, NewMeeting, PlaceCheck, PlaceQuery
from denkas.pagination import Page
from denkas.safety.places import is_private_place

router = APIRouter(tags=["meetings"])


@router.post("/matches/{match_id}/meetings")
async def propose_meeting(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: NewMeeting
) -> MeetingResponse:
    meeting = await service.propose_meeting(transaction, user, match_id, body)
    return MeetingResponse.model_validate(meeting)


@router.post("/meetings/{meeting_id}/accept")
async def accept_meeting(
    transaction: CurrentTransaction, user: Trader, meeting_id: UUID
) -> MeetingResponse:
    meeting = await service.accept_meeting(transaction, user, meeting_id)
    return MeetingResponse.model_validate(meeting)


@router.post("/meetings/{meeting_id}/cancellation")
async def cancel_meeting(
    transaction: CurrentTransaction, user: Trader, meeting_id: UUID
) -> MeetingResponse:
    meeting = await service.cancel_meeting(transaction, user, meeting_id)
    return MeetingResponse.model_validate(meeting)


@router.get("/me/upcoming-meetings")
async def list_upcoming_meetings(
    transaction: CurrentTransaction, user: Trader
) -> Page[MatchResponse]:
    """List the open matches with an accepted meeting in the future, soonest first, in one page."""
    return await queries.list_upcoming_meetings(transaction, user)


@router.post("/meeting-place-checks")
async def check_meeting_place(_user: Trader, body: PlaceQuery) -> PlaceCheck:
    """Classify a place name. It stores nothing; POST keeps an address out of access logs."""
    return PlaceCheck(is_private_place=is_private_place(body.place_name))
