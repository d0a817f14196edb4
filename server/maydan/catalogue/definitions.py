"""Service definitions. These schemas validate the catalogue files and drive the app's form."""

from decimal import Decimal
from enum import StrEnum
from re import Pattern
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from maydan.core.schemas import Schema
from maydan.core.uploads import MimeType

MAX_DOCUMENT_MB = 10
MAX_TEXT_LENGTH = 2000

Key = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]*$")]
Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class Definition(Schema):
    model_config = ConfigDict(extra="forbid")


class LabelledDefinition(Definition):
    key: Key
    label_ar: Label
    label_en: Label


def require_unique_keys(keys: list[str], collection_name: str) -> None:
    if duplicate_keys := sorted({key for key in keys if keys.count(key) > 1}):
        raise ValueError(f"{collection_name} has duplicate keys: {', '.join(duplicate_keys)}")


class FieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    SELECT = "select"
    ADDRESS = "address"


class ServiceKind(StrEnum):
    LICENCE = "licence"
    MEMBERSHIP = "membership"


# The fields that the membership rules read.
_MEMBERSHIP_FIELD_TYPES = {
    "club": FieldType.SELECT,
    "membership_type": FieldType.SELECT,
    "member_name": FieldType.TEXT,
    "member_id_number": FieldType.TEXT,
    "birth_date": FieldType.DATE,
    "address": FieldType.ADDRESS,
}


class OptionDef(LabelledDefinition):
    address: dict[Key, str] | None = Field(
        default=None, description="A club's address, with which the form prefills its address field."
    )


class FieldDef(LabelledDefinition):
    type: FieldType = FieldType.TEXT
    required: bool = True
    options: list[OptionDef] = Field(default=[])
    max_length: int = Field(default=120, ge=1, le=MAX_TEXT_LENGTH)
    minimum: int = Field(default=0, description="Lowest value of a number field.")
    maximum: int = Field(default=999_999_999, description="Highest value of a number field.")
    pattern: Pattern[str] | None = Field(
        default=None, description="Format of a text field that holds digits, such as an ID number."
    )
    not_before: Key | None = Field(default=None, description="Key of the date field that this date follows.")
    not_in_future: bool = Field(default=False, description="Whether a date after today is out of range.")
    not_in_past: bool = Field(default=False, description="Whether a date before today is out of range.")
    starts_term: bool = Field(
        default=False, description="Whether the licence starts no earlier than this date."
    )
    prefill: Literal["fullName", "idNumber"] | None = Field(
        default=None, description="The profile value that a new draft starts with."
    )
    parts: list["FieldDef"] = Field(default=[], description="Inputs of an address field. Set by the server.")

    @model_validator(mode="after")
    def complete_definition(self) -> Self:
        if bool(self.options) != (self.type is FieldType.SELECT):
            raise ValueError("options are required for type=select and not allowed for other types")
        if self.minimum > self.maximum:
            raise ValueError(f"minimum={self.minimum} exceeds maximum={self.maximum}")
        if self.starts_term and self.type is not FieldType.DATE:
            raise ValueError(f"startsTerm requires type=date, not type={self.type}")
        require_unique_keys([option.key for option in self.options], "options")
        if self.type is FieldType.ADDRESS and not self.parts:
            self.parts = ADDRESS_PARTS
        return self

    def get_option(self, key: str) -> OptionDef:
        return next(option for option in self.options if option.key == key)


def _define_address_number(key: str, label_ar: str, label_en: str, maximum: int) -> FieldDef:
    return FieldDef(
        key=key, label_ar=label_ar, label_en=label_en, type=FieldType.NUMBER, minimum=1, maximum=maximum
    )


ADDRESS_PARTS = [
    _define_address_number("zone", "المنطقة", "Zone", 99),
    _define_address_number("street", "الشارع", "Street", 9999),
    _define_address_number("building", "المبنى", "Building", 9999),
    FieldDef(key="unit", label_ar="الوحدة", label_en="Unit", required=False, max_length=20),
]


class DocDef(LabelledDefinition):
    required: bool = True
    mime_types: list[MimeType] = Field(default=["application/pdf", "image/jpeg", "image/png"], min_length=1)
    max_mb: int = Field(default=MAX_DOCUMENT_MB, ge=1, le=MAX_DOCUMENT_MB)

    @property
    def max_bytes(self) -> int:
        return self.max_mb * 1024 * 1024


class ServiceDefinition(Definition):
    """A service as the catalogue files declare it, and as a submitted application retains it."""

    code: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}-[0-9]{2,}$")]
    kind: ServiceKind = ServiceKind.LICENCE
    name_ar: Label
    name_en: Label
    description_ar: Label
    description_en: Label
    keywords_ar: str = Field(default="", description="Further words by which the search finds the service.")
    keywords_en: str = ""
    fee_qar: Decimal = Field(ge=0, max_digits=12, decimal_places=2)
    processing_days: int = Field(ge=1, le=365)
    validity_months: int | None = Field(ge=1, le=1200)
    fields: list[FieldDef]
    required_docs: list[DocDef]
    subject_key: Key | None = Field(
        default=None, description="The text field whose answer tells the service's applications apart."
    )

    @model_validator(mode="after")
    def complete_subject_key(self) -> Self:
        text_fields = [field for field in self.fields if field.type is FieldType.TEXT]
        if self.subject_key is None:
            self.subject_key = next((field.key for field in text_fields if field.prefill is None), None)
        elif all(field.key != self.subject_key for field in text_fields):
            raise ValueError(f"subjectKey={self.subject_key} is not the key of a text field")
        return self

    @model_validator(mode="after")
    def validate_keys(self) -> Self:
        require_unique_keys([field.key for field in self.fields], "fields")
        require_unique_keys([document.key for document in self.required_docs], "requiredDocs")
        date_keys = {field.key for field in self.fields if field.type is FieldType.DATE}
        for field in self.fields:
            if field.not_before is not None and not {field.key, field.not_before} <= date_keys:
                raise ValueError(
                    f"notBefore={field.not_before} of field {field.key} must link two date fields"
                )
        return self

    @model_validator(mode="after")
    def validate_membership(self) -> Self:
        if self.kind is not ServiceKind.MEMBERSHIP:
            return self
        field_types = {field.key: field.type for field in self.fields if field.required}
        for key, field_type in _MEMBERSHIP_FIELD_TYPES.items():
            if field_types.get(key) is not field_type:
                raise ValueError(f"kind=membership needs a required field key={key} of type={field_type}")
        if {option.key for option in self.get_field("membership_type").options} != {"new", "renewal"}:
            raise ValueError("the option keys of field membership_type must be new and renewal")
        if self.validity_months is None:
            raise ValueError("kind=membership needs validityMonths")
        return self

    def get_field(self, key: str) -> FieldDef:
        return next(field for field in self.fields if field.key == key)


class DepartmentDefinition(Definition):
    code: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
    name_ar: Label
    name_en: Label
    short_name_ar: Label
    short_name_en: Label
    icon: Label = Field(description="Name of an Ionicons glyph.")
    order: int
