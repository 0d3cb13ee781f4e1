from uuid import UUID

from denkas.messages.models import Message
from denkas.messages.schemas import MessageResponse


def present_message(viewer_id: UUID, message: Message) -> MessageResponse:
    response = MessageResponse.model_validate(message)
    if message.sender_id == viewer_id:
        response.safety_signal = None
    return response
