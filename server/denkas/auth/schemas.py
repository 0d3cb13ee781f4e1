from typing import Annotated, Self

from pydantic import Field, model_validator

from denkas.schemas import Schema, SingleLineText
from denkas.users.models import Language

Identifier = Annotated[SingleLineText, Field(min_length=1, max_length=254)]


class SignInMethods(Schema):
    phone: bool = Field(description="False when the server has no SMS sender.")


class CodeRequest(Schema):
    phone: Identifier | None = None
    email: Identifier | None = None
    language: Language = Language.TR

    @model_validator(mode="after")
    def check_single_identifier(self) -> Self:
        if (self.phone is None) == (self.email is None):
            raise ValueError("Exactly one of phone and email is required")
        return self


class CodeSent(Schema):
    identifier: str = Field(description="The normalized phone number or e-mail address.")
    resend_after_seconds: int


class CodeVerification(Schema):
    identifier: Identifier
    code: str = Field(pattern=r"^[0-9]{6}$")


class RefreshTokenBody(Schema):
    refresh_token: SingleLineText = Field(max_length=1000)


class TokenPair(Schema):
    access_token: str
    refresh_token: str
