from pydantic import Field

from denkas.notifications.models import DevicePlatform
from denkas.schemas import Schema


class DeviceRegistration(Schema):
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
    platform: DevicePlatform
