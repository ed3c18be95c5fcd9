"""The declarative base and the column types that the models share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import uuid4

from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, MetaData, String, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, mapped_column

ID_TYPE = String(36)


def generate_id() -> str:
    return str(uuid4())


PrimaryId = Annotated[str, mapped_column(ID_TYPE, primary_key=True, default=generate_id)]
AuthorId = Annotated[str, mapped_column(ID_TYPE, ForeignKey("authors.id", ondelete="CASCADE"), index=True)]
QuizId = Annotated[str, mapped_column(ID_TYPE, ForeignKey("quizzes.id", ondelete="CASCADE"))]


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as UTC without a zone, which both databases return unchanged."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        datetime: UtcDateTime,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
