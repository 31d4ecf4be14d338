"""The base of every request and response model."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


def validate_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("must not contain NUL or an unpaired surrogate")
    return text


# Put it last in `Annotated[str, Field(max_length=...), STORABLE_TEXT]`.
STORABLE_TEXT = AfterValidator(validate_storable_text)
StorableText = Annotated[str, STORABLE_TEXT]
