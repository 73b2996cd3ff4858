"""The TEP species guide."""

from pydantic import Field

from landfall.schemas.base import Schema


class TepSpeciesReply(Schema):
    id: str = Field(description="A CAAB code.")
    common_name: str
    scientific_name: str
    group: str
    status: str = Field(description="The protection status, in words.")
    features: str = Field(description="The identifying features, as sentences.")
    image_url: str | None = Field(
        description="The path of an officer's photo on this API. Null if the species has none."
    )
